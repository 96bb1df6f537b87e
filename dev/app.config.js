const { expo } = require('../app.json');

module.exports = {
  ...expo,
  platforms: ['web'],
  web: { output: 'single', favicon: '../assets/icon.png' },
};
