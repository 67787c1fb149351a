import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

interface ManifestElement {
  $: { 'android:name': string };
}

// ML Kit uploads usage metrics through the datatransport library. Without these components it
// has neither a backend nor a scheduler.
const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const SERVICE_NAMES = [
  `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
  `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const RECEIVER_NAMES = [
  `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
];

/** expo-camera declares this so that Play services downloads a scanner that the app never opens. */
const META_DATA_NAMES = ['com.google.mlkit.vision.DEPENDENCIES'];

/** The markers tell Gradle's manifest merger to drop the libraries' elements of those names. */
function addRemovalMarkers<Element extends ManifestElement>(
  elements: Element[] | undefined,
  names: string[],
): (Element | ManifestElement)[] {
  const otherElements = (elements ?? []).filter(({ $ }) => !names.includes($['android:name']));
  const markers = names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } }));
  return [...otherElements, ...markers];
}

const withoutMlKitTelemetry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = addRemovalMarkers(application.service, SERVICE_NAMES);
    application.receiver = addRemovalMarkers(application.receiver, RECEIVER_NAMES);
    application['meta-data'] = addRemovalMarkers(application['meta-data'], META_DATA_NAMES);
    return modConfig;
  });

export default withoutMlKitTelemetry;
