/** Holds the next call of a service's method until the returned function is called. */
export async function pauseService(page, serviceName, methodName) {
  await page.evaluate(
    names => {
      const service = window.previewServices[names.serviceName];
      service[names.methodName] = async (...args) => {
        delete service[names.methodName];
        await new Promise(resolve => {
          window.resumeService = resolve;
        });
        return service[names.methodName](...args);
      };
    },
    {serviceName, methodName},
  );
  return () => page.evaluate(() => window.resumeService());
}

export function setDiskFull(page, isFull) {
  return page.evaluate(value => {
    window.previewServices.fileSystem.isFull = value;
  }, isFull);
}
