import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

interface XmlResource {
  /** The attribute of `<application>` that refers to the resource. */
  attribute: `android:${string}`;
  name: string;
  /** A build type's source set overrides `main`. */
  xmlBySourceSet: { main: string } & Record<string, string>;
}

export const withApplicationXmlResource: ConfigPlugin<XmlResource> = (
  config,
  { attribute, name, xmlBySourceSet },
) => {
  const configWithFiles = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceRoot = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const [sourceSet, xml] of Object.entries(xmlBySourceSet)) {
        const outputDirectory = path.join(sourceRoot, sourceSet, 'res/xml');
        await mkdir(outputDirectory, { recursive: true });
        await writeFile(
          path.join(outputDirectory, `${name}.xml`),
          `<?xml version="1.0" encoding="utf-8"?>\n${xml.trim()}\n`,
        );
      }
      return modConfig;
    },
  ]);

  return withAndroidManifest(configWithFiles, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$[attribute] = `@xml/${name}`;
    return modConfig;
  });
};
