const firebase = require('./firebase');

const platforms = Object.fromEntries(
  Object.entries(firebase).flatMap(([platform, file]) => (file ? [] : [[platform, null]])),
);

module.exports = {
  dependencies: { '@react-native-firebase/app': { platforms }, '@react-native-firebase/crashlytics': { platforms } },
};
