const which = require('which');

exports.launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--disable-gpu', '--disable-quic'],
};
