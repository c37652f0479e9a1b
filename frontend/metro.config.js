const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { trimIcons } = require('./plugins/trim-icons');

module.exports = async () => {
  const config = getDefaultConfig(__dirname);
  // While developing, an icon that was just added must show without a restart.
  if (process.env.NODE_ENV !== 'production') return config;

  const trimmed = await trimIcons(path.join(__dirname, 'src'), path.join(__dirname, 'generated'));
  config.resolver.resolveRequest = (context, name, platform) => {
    const copy = trimmed.get(path.resolve(path.dirname(context.originModulePath), name));
    const request = copy ? path.relative(path.dirname(context.originModulePath), copy) : name;
    return context.resolveRequest(context, request, platform);
  };
  return config;
};
