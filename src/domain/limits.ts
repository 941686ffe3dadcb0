export const MAX_LENGTH = {
  businessName: 60,
  vendorName: 100,
  phone: 30,
  reference: 60,
  note: 500,
};

export const MAX_AMOUNT_MINOR = 99_999_999_999;

export const MAX_STATEMENT_ROWS = 5000;

/** A search sorts this many results at first, and more as its list is scrolled. */
export const FIRST_RESULTS = 500;

export const MAX_BACKUP_MEGABYTES = 500;
