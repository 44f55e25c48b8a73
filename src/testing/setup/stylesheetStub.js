// Metro compiles global.css through NativeWind; Jest has no equivalent step.
module.exports = {};
