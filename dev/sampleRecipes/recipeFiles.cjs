// CommonJS, because `require` is the one way to load JSON that Node, Jest and ESLint all accept unconfigured.
module.exports = [require('./angry.json')]
