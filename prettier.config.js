module.exports = { semi: false, singleQuote: true, trailingComma: 'all', printWidth: 100 }
