module.exports = require('../../../desktop/window/app.config');
