const { FakeAudioEngine } = require('@/modules/audio-engine/src/fake-audio-engine')

globalThis.injectedAudioEngine = new FakeAudioEngine()
