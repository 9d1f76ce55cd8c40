const path = require('node:path');

module.exports = {
  dependencies: {
    'shop-billing': { root: path.join(__dirname, 'modules/billing') },
  },
};
