const tsx = require('tsx/cjs/api');
const PhoneEnvironment = require(
  require('jest-expo/jest-preset').testEnvironment
);

/** Runs the API in plain Node, beside the sandbox in which the globals are a phone's. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    const unregister = tsx.register();
    const { startWorld } = require('./world.ts');
    unregister();
    this.global.world = await startWorld();
  }

  async teardown() {
    await this.global.world?.api.close();
    await super.teardown();
  }
};
