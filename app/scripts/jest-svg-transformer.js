// Drawings are decorative, so Jest renders each as an empty host component.
module.exports = { process: () => ({ code: "module.exports = 'Svg';" }) };
