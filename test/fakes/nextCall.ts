/** Lets a test make the next call of a fake fail, or wait until it is released. */
export function createNextCall() {
  let plan = null;
  return {
    fail() {
      plan = () => Promise.reject(new Error('Planned failure'));
    },
    hold() {
      let release;
      const held = new Promise(resolve => (release = resolve));
      plan = () => held;
      return release;
    },
    /** The fake awaits this at the start of each call. */
    async happen() {
      const planned = plan;
      plan = null;
      await planned?.();
    },
  };
}
