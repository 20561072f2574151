module.exports = function setWorkerEnvironment() {
  process.env.TZ = 'Asia/Tokyo';
  // Rendering allocates many short-lived objects, so a larger young generation saves GC time.
  process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=64`;
};
