export default {
  problem: {
    notAsked: {
      title: 'Microphone access needed',
      message: 'No sound can pass without it. Nothing is recorded.',
    },
    refused: {
      title: 'Microphone access was declined',
      message: 'No sound can pass until you allow it.',
    },
    expired: {
      title: 'Microphone access has ended',
      message: 'The sound has stopped. Allow it again, and not just for this time.',
    },
    blocked: {
      title: 'Microphone access is off',
      message: 'Turn on Microphone for this app in your phone’s settings, then come back.',
    },
    blockedSite: {
      title: 'The microphone is blocked',
      message: 'Select the icon beside the web address and allow Microphone.',
    },
    restricted: {
      title: 'The microphone is restricted',
      message: 'A rule on this device blocks it. Ask whoever manages the device.',
    },
    restrictedSite: {
      title: 'This browser can’t use the microphone',
      message: 'Allow it in the system’s privacy settings, and open this page over https.',
    },
    noMicrophone: {
      title: 'No microphone found',
      message: 'Plug in a microphone or a USB audio interface.',
    },
  },
  remedy: {
    ask: 'Allow microphone',
    openSettings: 'Open Settings',
    checkAgain: 'Check again',
  },
}
