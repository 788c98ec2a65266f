const path = require('node:path');

/** A Babel plugin for `require.context`, which only Metro has. With it, tests run the real App. */
module.exports = ({ template, types }) => ({
  visitor: {
    CallExpression(call, { filename }) {
      if (filename.includes('node_modules')) return;
      if (!call.get('callee').matchesPattern('require.context')) return;
      const [{ value: folder }] = call.node.arguments;
      const absolute = types.stringLiteral(path.join(filename, '..', folder));
      call.replaceWith(
        template.expression
          .ast`require('expo-router/testing-library').getMockContext(${absolute})`
      );
    },
  },
});
