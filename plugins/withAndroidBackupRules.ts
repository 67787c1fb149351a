import type { ConfigPlugin } from 'expo/config-plugins';

import { withApplicationXmlResource } from './androidResources';

// One <include> excludes every file that is not listed: photos, private.db and the access key.
// The write-ahead log holds the latest commits, so it goes with the database.
const REGISTER_FILES = `
    <include domain="file" path="SQLite/register.db" />
    <include domain="file" path="SQLite/register.db-wal" />`;

/** Android 11 and earlier. */
const FULL_BACKUP_CONTENT = `
<full-backup-content>${REGISTER_FILES}
</full-backup-content>`;

/** Android 12 and later. A section that is left out would include everything. */
const DATA_EXTRACTION_RULES = `
<data-extraction-rules>
  <cloud-backup>${REGISTER_FILES}
  </cloud-backup>
  <device-transfer>${REGISTER_FILES}
  </device-transfer>
</data-extraction-rules>`;

const withAndroidBackupRules: ConfigPlugin = (config) => {
  const configWithFullBackup = withApplicationXmlResource(config, {
    attribute: 'android:fullBackupContent',
    name: 'full_backup_content',
    xmlBySourceSet: { main: FULL_BACKUP_CONTENT },
  });
  return withApplicationXmlResource(configWithFullBackup, {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xmlBySourceSet: { main: DATA_EXTRACTION_RULES },
  });
};

export default withAndroidBackupRules;
