import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

type GradleProperties = AndroidConfig.Properties.PropertiesItem[];

// The app stores at most 64,000,000 bytes of values. A value just over half of a 4 KiB SQLite page occupies a
// whole page, so the database can reach twice that size, plus its key index.
const DATABASE_SIZE_MIB = 160;

export function setDatabaseSize(properties: GradleProperties): GradleProperties {
  return AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    properties,
    'AsyncStorage_db_size_in_MB',
    String(DATABASE_SIZE_MIB),
  );
}

/** Raises the size limit of AsyncStorage's Android database, which defaults to 6 MiB. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = setDatabaseSize(modConfig.modResults);
    return modConfig;
  });

export default withAsyncStorageSize;
