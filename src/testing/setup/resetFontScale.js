/* global beforeEach */
const { setFontScale } = require('../fontScale');

// The preset reports a font scale of 2, at which every screen has its layout for large text.
beforeEach(() => setFontScale(1));
