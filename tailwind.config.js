module.exports = { content: ['./app/**/*.jsx'], presets: [require('nativewind/preset')] };
