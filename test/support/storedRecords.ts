/** Every vendor and entry in storage by its id, whatever page it is on. */
export function storedRecords({ values }) {
  const pages = [...values].filter(([key]) => key !== 'settings');
  const records = pages.flatMap(([, json]) => JSON.parse(json));
  return Object.fromEntries(records.map(record => [record.id, record]));
}
