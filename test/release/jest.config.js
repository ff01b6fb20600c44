const { projects } = require("../../jest.config");

const nodeProject = projects.find(({ displayName }) => displayName === "node");

module.exports = { ...nodeProject, displayName: "release", rootDir: "../..", testMatch: ["**/*.release.ts"] };
