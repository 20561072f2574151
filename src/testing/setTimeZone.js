module.exports = function setTimeZone() {
  process.env.TZ = 'Asia/Tokyo';
};
