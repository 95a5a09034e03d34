// In a browser, expo-localization also works out number formats, which is slow and not needed.
export const deviceLanguages = () => navigator.languages.map((tag) => tag.split('-')[0]);
