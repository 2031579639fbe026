import packageManifest from './package.json' with {type: 'json'};
import {APPLICATION_ID} from './protocol/products.js';
import {darkColors, lightColors} from './src/theme/colors.js';

const MICROPHONE_PERMISSION =
  'Deskspeak uses the microphone when you practice speaking and when you call your coach.';
const SPEECH_PERMISSION =
  'Deskspeak turns your speech into text to check what you said.';

// What the coach sends to the server. The stored usage counters belong to a subscription.
const COLLECTED_DATA_TYPES = [
  'NSPrivacyCollectedDataTypeAudioData',
  'NSPrivacyCollectedDataTypeOtherUserContent',
  'NSPrivacyCollectedDataTypeProductInteraction',
  'NSPrivacyCollectedDataTypePurchaseHistory',
].map(dataType => ({
  NSPrivacyCollectedDataType: dataType,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: [
    'NSPrivacyCollectedDataTypePurposeAppFunctionality',
  ],
}));

const FONT_FILES = [
  '@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf',
  '@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf',
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  'lucide-static/font/lucide.ttf',
];

/** rootPath leads from the Expo project root to the repository root. */
export function createAppConfig(rootPath) {
  const getAssetPath = fileName => `${rootPath}/assets/${fileName}`;
  return {
    name: 'Deskspeak',
    slug: 'deskspeak',
    scheme: 'deskspeak',
    version: packageManifest.version,
    platforms: ['ios', 'android'],
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: {usesNonExemptEncryption: false},
      infoPlist: {
        // There is no account, so only a backup moves progress to a new device.
        RCTAsyncStorageExcludeFromBackup: false,
        // iPhones only. The orientation option would also lock Android tablets.
        UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
      },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES,
      },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: getAssetPath('logo.png'),
        backgroundColor: lightColors.surfaceInverse,
      },
      // Expo's template and modules request these, and the app uses none of them.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-font',
        {
          fonts: FONT_FILES.map(
            fileName => `${rootPath}/node_modules/${fileName}`,
          ),
        },
      ],
      [
        'expo-audio',
        {
          microphonePermission: MICROPHONE_PERMISSION,
          enableBackgroundPlayback: false,
        },
      ],
      [
        'expo-speech-recognition',
        {
          microphonePermission: MICROPHONE_PERMISSION,
          speechRecognitionPermission: SPEECH_PERMISSION,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('logo.png'),
          imageWidth: 220,
          backgroundColor: lightColors.background,
          dark: {backgroundColor: darkColors.background},
        },
      ],
      `${rootPath}/plugins/withStorageSize.cjs`,
    ],
  };
}

export default createAppConfig('.');
