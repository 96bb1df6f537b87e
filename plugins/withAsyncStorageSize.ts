import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const MAX_DATABASE_SIZE_MB = 200;

/** Raises AsyncStorage's 6 MB limit on Android, which long routes on a shared phone would reach. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MAX_DATABASE_SIZE_MB),
    );
    return mod;
  });

export default withAsyncStorageSize;
