module.exports = {
  name: 'Swallowtail',
  slug: 'swallowtail-preview',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
};
