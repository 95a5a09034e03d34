// Placeholders that only the stand-in accepts. The portal's has the characters that need encoding.
module.exports = { seoul: 'stand-in-seoul', portal: 'stand+in/portal==' };
