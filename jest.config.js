module.exports = {
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/src/**/*.test.js"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  })),
};
