module.exports = require('@ruisetu/app/createMetroConfig')(__dirname);
