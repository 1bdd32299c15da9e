// CommonJS, because `require` is the one way to load JSON that Node, Jest and ESLint all accept unconfigured.
module.exports = [
  require('./angry.json'),
  require('./sad.json'),
  require('./stressed.json'),
  require('./tired.json'),
  require('./calm.json'),
  require('./happy.json'),
  require('./elated.json'),
  require('./adventurous.json'),
]
