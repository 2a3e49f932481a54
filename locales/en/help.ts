export default {
  title: 'Help',
  related: 'See also',
  search: {
    label: 'Search Help',
    placeholder: 'Search: no sound, echo, mixer…',
    clear: 'Clear the search',
    found_one: '{{count}} result',
    found_other: '{{count}} results',
    nothing: 'Nothing found for “{{query}}”',
    tryAgain: 'Try another word, or pick what you hear below.',
  },
  replay: {
    title: 'Replay Welcome',
    note: 'The sound carries on meanwhile.',
  },
  groups: {
    start: 'Start here',
    trouble: 'Something is wrong',
    reading: 'Reading the screen',
    controls: 'The controls',
    room: 'Wiring and the room',
  },
  drawing: {
    microphone: 'Mic',
    app: 'This app',
    speaker: 'Speaker',
    interface: 'Interface',
    mixer: 'Mixer',
    audience: 'Audience',
    feedback: 'Feedback',
    voice: 'Voice',
    noShortcut: 'No direct route',
    low: 'Low pitch',
    high: 'High pitch',
    loop: 'Sound from the speaker travels back to the microphone. The app stops it there and lets the voice through.',
    direct:
      'The microphone goes into the interface, which is joined to this device by USB and feeds the speaker.',
    throughMixer:
      'Microphone, interface, mixer and speaker in a row, with this device on the interface’s USB. No cable goes from the microphone straight to the mixer.',
    placement:
      'A room from above. The speakers stand in front of the microphone and face the audience.',
    notches:
      'Two bars hang from the 0\u00a0dB line: a short one at a low pitch and a longer one at a high pitch.',
  },
  topics: {
    soundCheck: {
      title: 'A five-minute sound check',
      lead: 'Do this before people arrive, with the microphone where it will be used.',
      points: [
        'Turn the speaker down and connect everything. Speak, and check that the *$t(main:input)* meter moves.',
        'Pick a Quick Setup or a Venue, then pull *$t(main:masterGain)* down to about −20\u00a0dB.',
        'Turn *$t(main:predict)* on. Bring the speaker up until you hear the voice clearly, with no ringing.',
        'Talk for 30 seconds, until the status says something like *$t(main:status.cancelling, {"db":12})*.',
        'Keep talking and raise *$t(main:masterGain)* slowly, 1 or 2\u00a0dB at a time. Stop when it is loud enough.',
        'If words start to ring, or you see *$t(main:status.holdingBack, {"db":3})*, come back down 3\u00a0dB and stay there.',
      ],
      caution:
        'Leave *$t(main:predict)* on and the app open afterwards. Otherwise learning starts again.',
      keywords: 'start begin setup first time how to rehearsal ring out',
    },
    feedback: {
      title: 'What feedback is',
      lead: 'The microphone hears the speaker, and the speaker plays that again. When each lap is louder than the last, it rings and then howls.',
      points: [
        '*$t(main:predict)* learns how sound travels from the speaker back to the microphone, and subtracts it. The voice keeps its tone.',
        'Notches are the safety net. If a pitch still rings, a narrow filter turns down just that pitch.',
        'A guard is always watching. If a howl outruns both, it pulls the gain down until the room is stable.',
      ],
      caution: 'Every room has a limit. The app raises it, but cannot remove it.',
      keywords: 'howl squeal ring whistle screech loop how it works',
    },
    practice: {
      title: 'The Practice room',
      lead: 'A recorded voice in a simulated room, running through the real processing. It needs no microphone and leaves your live settings alone.',
      points: [
        'Open *$t(main:audioDevices)* and choose the Practice room as the input.',
        'Tap *$t(main:unmute)* and raise *$t(main:masterGain)* until it rings. Watch the notches catch it.',
        'Lower the gain, turn *$t(main:predict)* on and wait for something like *$t(main:status.cancelling, {"db":12})*.',
        'Raise the gain again. It now goes further before it rings.',
      ],
      keywords: 'demo try simulation test rehearse',
    },
    noSound: {
      title: 'There is no sound',
      lead: 'Follow the sound from the microphone to the speaker.',
      points: [
        'The app always opens muted. Tap *$t(main:unmute)*, and deal with any banner on the main screen.',
        'Speak. If the *$t(main:input)* meter stays still, check the microphone’s switch, battery and cable, the interface’s gain knob, and 48\u00a0V if the microphone needs it.',
        'In *$t(main:audioDevices)*, check that the input and its channel are the ones the microphone is plugged into.',
        'If the *$t(main:output)* meter stays still, raise *$t(main:masterGain)* slowly.',
        'If both meters move, tap *$t(devices:testTone)* in *$t(main:audioDevices)*. No tone points to the interface’s output knob, the cable or the speaker.',
      ],
      keywords: 'silent silence nothing quiet dead can’t hear muted',
    },
    stillRings: {
      title: 'It still rings or howls',
      lead: 'If it is howling now, tap *$t(main:mute)* or *$t(setups:names.maximumSafety)*. Then work down this list.',
      points: [
        'Lower *$t(main:masterGain)* by 3 to 6\u00a0dB.',
        'Check that *$t(main:predict)* is on and has finished learning. Until then it protects less.',
        'Switch off Direct Monitor on the interface. Sound that goes around the app cannot be cancelled.',
        'Mute any other open microphone. The app protects only the one that passes through it.',
        'Bring the microphone closer to the mouth, and further from the speaker.',
        'If the microphone moves about, choose *$t(setups:names.handheld)* and expect less gain than on a stand.',
      ],
      keywords: 'feedback squeal whistle screech emergency loud ringing',
    },
    hollow: {
      title: 'It sounds hollow or wobbly',
      lead: 'This usually means that the gain is close to the room’s limit.',
      points: [
        'Lower *$t(main:masterGain)* by 3\u00a0dB. Less ringing is left, and the notches can let go.',
        'Many deep notches thin out a voice. Lower the gain, then tap *$t(main:notches.clear)*.',
        'Switch off Direct Monitor. The direct and the processed voice together sound like a tube.',
        'A slow wobble on held notes comes from the tiny pitch shift in *$t(main:predict)*. It eases as you lower the gain. For music, choose *$t(setups:names.singing)*.',
      ],
      keywords: 'thin metallic tinny phasing warble robot strange tone singing',
    },
    echo: {
      title: 'There is an echo or a delay',
      lead: 'Sound needs a moment to get into the device and out again. With a wired interface that is usually too short to notice.',
      points: [
        'If you hear the voice twice, it has a second route. Switch off Direct Monitor, and take the microphone’s direct channel out of the mix.',
        'Don’t use Bluetooth or AirPlay anywhere between microphone and speaker.',
        'Use one USB interface for both input and output.',
        'Browsers and some Android phones add more delay than others. Close other apps, or try another device.',
      ],
      keywords: 'latency lag late double doubling slap',
    },
    stuckLearning: {
      title: 'It never finishes learning',
      lead: '*$t(main:predict)* needs at least 15 seconds of voice, played through the speaker. Silence does not count.',
      points: [
        'Check that the app is not muted, and that you can hear the voice from the speaker.',
        'Watch the *$t(main:input)* meter while you talk. If it barely moves, turn up the interface’s gain knob.',
        'Talk in ordinary sentences for 30 seconds. Speech teaches it better than a held note.',
        'Keep the microphone still, and stop any music.',
      ],
      keywords: 'stuck learning the room forever waiting',
    },
    sampleRate: {
      title: '“$t(main:status.needsRate)”',
      lead: 'The app works at 48000\u00a0Hz, and your device is running at another rate.',
      points: [
        'Lower *$t(main:masterGain)* first.',
        'Open *$t(main:audioDevices)* and choose 48000\u00a0Hz.',
        'If it won’t change, set 48\u00a0kHz on the interface itself or in its maker’s app. Close other audio apps and plug it in again.',
      ],
      caution:
        'Until then *$t(main:predict)*, the notches and the *$t(main:clarityChain)* are bypassed. *$t(main:mute)*, *$t(main:masterGain)*, the guard and the *$t(main:limiter)* still work.',
      keywords: 'sample rate 48\u00a0kHz 44100 44.1 khz wrong bypass',
    },
    permission: {
      title: 'The microphone is not allowed',
      lead: 'The app needs microphone access for every input, USB interfaces included. It records nothing and sends nothing.',
      points: [
        '*iPhone and iPad:* in Settings, open Privacy & Security, then Microphone, and turn this app on.',
        '*Android:* in Settings, open Apps, this app, Permissions, Microphone. Choose to allow it while using the app: “only this time” runs out.',
        '*Browser:* select the icon beside the web address and allow Microphone. Your computer’s privacy settings must allow the browser too.',
        'On a school or work device, or under parental controls, only the person who manages it can lift the block.',
        'Then come back to the app. The banner clears by itself.',
      ],
      keywords: 'permission access denied blocked privacy allow settings recording',
    },
    deviceLost: {
      title: 'The interface was unplugged',
      lead: 'The app stops the sound and waits for you, so that the phone’s own speaker does not start howling.',
      points: [
        'Plug the interface in again, firmly at both ends.',
        'Tap *$t(devices:resume)* in the banner. Or switch to the built-in devices there, with the volume low.',
        'Talk for 30 seconds, in case *$t(main:predict)* has to learn the room again.',
        'If it keeps happening, try another cable, or a powered USB hub.',
      ],
      keywords: 'disconnected device lost cable usb dropped',
    },
    interrupted: {
      title: 'A call paused the sound',
      lead: 'Calls, alarms and other audio apps can take the sound away from this app.',
      points: [
        'When they finish, the sound fades back in by itself.',
        'If it does not, open the app and tap *$t(devices:resume)*.',
        'If the *$t(main:input)* meter stays still afterwards, close any other app that uses the microphone.',
      ],
      keywords: 'interruption alarm siri assistant paused resume stopped',
    },
    learning: {
      title: '“$t(main:status.learning)”',
      lead: '*$t(main:predict)* is working out how sound gets from the speaker back to the microphone.',
      points: [
        'It learns from the voice itself and plays no test noise. About 30 seconds of talking is usually enough.',
        'Keep the gain moderate until the status changes.',
        'It starts again if you switch *$t(main:predict)* off, or change the device or the sample rate. Changing a setup or preset loses nothing.',
      ],
      keywords: 'status predict wait train',
    },
    cancelling: {
      title: '“$t(main:status.cancelling, {"db":"X"})”',
      lead: 'The number is how much quieter *$t(main:predict)* makes the sound that returns to the microphone. It is estimated from the live sound.',
      points: [
        'It falls when the microphone or people move, and recovers as the voice goes on.',
        'A low number is fine when little sound comes back. On headphones it reads about 0.',
      ],
      caution:
        'It is not spare headroom. A reading of 20\u00a0dB does not mean that you can add 20\u00a0dB. Raise the gain slowly, and listen.',
      keywords: 'status number db headroom margin predict',
    },
    holdingBack: {
      title: '“$t(main:status.holdingBack, {"db":"X"})”',
      lead: 'The app is keeping the gain that far below the fader, so that the room does not howl.',
      points: [
        'It happens when a howl starts, and for a while after you unmute, switch *$t(main:predict)* off or clear the notches.',
        'The gain comes back by itself, as fast as is stable. Pushing the fader up does not hurry it.',
        'If the number stays, you are asking more than the room can give. Lower *$t(main:masterGain)* by about that much.',
        'After *$t(setups:names.maximumSafety)*, it may hold until you next move the fader.',
      ],
      keywords: 'status guard quieter volume dropped ducking',
    },
    notches: {
      title: 'Reading the notch display',
      lead: 'Each bar is one pitch that rang and has been turned down. An empty display is good news.',
      points: [
        'Left to right is pitch, from a low hum to a high whistle. The longer the bar, the deeper the cut. Tap a bar for its details.',
        'A notch starts at −3\u00a0dB and deepens while the ring lasts. After a minute with no ring it lifts slowly.',
        '↓ marks a notch that has just cut, and ↑ one that is letting go.',
        'A few short bars are normal. Many long ones mean too much gain, or a microphone too near a speaker.',
        '*$t(main:notches.clear)* removes them all, which helps after you move a microphone. The gain dips for a moment, to be safe.',
      ],
      keywords: 'active notches bars graph frequency depth filter clear',
    },
    meters: {
      title: 'Reading the meters',
      lead: '*$t(main:input)* is what the microphone sends in. *$t(main:output)* is what the app sends to the speaker.',
      points: [
        'Set the interface’s gain knob so that loud speech reaches about −12 on *$t(main:input)*.',
        '*$t(main:meters.clip)* on the input means distortion that the app cannot undo. Turn the interface’s gain knob down.',
        'The *$t(main:limiter)* meter shows how far peaks are being turned down. It should be empty most of the time.',
        '*$t(main:input)* keeps moving while you are muted, so you can check a microphone in silence.',
      ],
      keywords: 'level input output clip peak distortion dbfs',
    },
    predict: {
      title: '$t(main:predict)',
      lead: 'The main feedback canceller. It is green when on, and it is always off when the app opens.',
      points: [
        'It learns the path from speaker to microphone and subtracts what comes back. It keeps learning as the room changes.',
        'Only while there is feedback, or it is checking for some, it shifts the voice by up to 3.2\u00a0Hz and cuts sound above 17\u00a0kHz. You are unlikely to hear that in speech; a long sung note may waver slightly.',
        '*$t(chain:predict.speed)* is in *$t(chain:title)*: *$t(chain:predict.fast)* for a microphone that moves, *$t(chain:predict.slow)* for one that never does.',
        'Switching it off lowers the gain first. Switched on again, it goes back to learning.',
        'While it is off it still listens, so that the guard knows the room, but it cancels and shifts nothing.',
      ],
      keywords: 'canceller cancellation pitch shift speed adaptation green',
    },
    mute: {
      title: '$t(main:mute)',
      lead: 'The app always opens muted, because your saved gain may be too high until *$t(main:predict)* has learned the room.',
      points: [
        'Tap *$t(main:unmute)*, or turn *$t(main:predict)* on for the first time, and the sound fades in.',
        'Once you mute it yourself, only that button brings the sound back. No setup or preset does.',
        'The meters and the notches keep working while muted. *$t(devices:testTone)* is heard even then.',
      ],
      keywords: 'unmute silence off opens muted',
    },
    gain: {
      title: '$t(main:masterGain)',
      lead: 'The app’s volume fader, from −60 to +12\u00a0dB. At 0\u00a0dB it neither adds nor takes away.',
      points: [
        'The − and + buttons move it by 1\u00a0dB, which is the safest way up.',
        'It goes down at once and comes up gently. A stray tap on the track cannot make it jump up.',
        'Once the sound check is done, change the volume here. Turning a knob on the interface, mixer or speaker makes *$t(main:predict)* catch up.',
      ],
      keywords: 'volume fader louder quieter level slider',
    },
    setups: {
      title: 'Quick Setups and Venues',
      lead: 'One tap sets every control. Quick Setups go by the voice and microphone, Venues by the room. The last one you tap is the one in use.',
      points: [
        'They also set *$t(main:masterGain)*, so look at the fader afterwards. They never unmute, and never switch *$t(main:predict)* off.',
        '*$t(setups:names.maximumSafety)* is for runaway feedback. It turns *$t(main:predict)* on, sets the notches to their strongest and never makes the sound louder.',
        'Change a control afterwards and the label reads *$t(setups:modified)*.',
      ],
      keywords: 'maximum safety room type modified speech sermon singing handheld headset lapel',
    },
    clarity: {
      title: '$t(main:clarityChain)',
      lead: 'Four stages that make words easier to follow. One switch on the main screen turns them off and on; *$t(chain:title)* adjusts each.',
      points: [
        '*$t(chain:deEsser.title)* softens sharp “s” sounds. Lower its threshold for more effect, and move its frequency to where the hiss is.',
        '*$t(chain:clarity.title)* takes out rumble and mud. Too much makes a voice thin.',
        '*$t(chain:presence.title)* lifts the range where words are understood. It also brings ringing nearer.',
        '*$t(chain:leveler.title)* moves loud and quiet voices towards its target. It adds 6\u00a0dB at most, and holds still in pauses.',
      ],
      keywords: 'tone eq de-esser presence leveler compressor chain detail sibilance muddy',
    },
    limiter: {
      title: '$t(main:limiter)',
      lead: 'It stops any peak, such as a shout or a dropped microphone, from going over the ceiling. Leave it on.',
      points: [
        'Set the ceiling in *$t(chain:title)*.',
        'If it works all the time, the voice sounds squashed. Lower *$t(main:masterGain)*.',
      ],
      caution:
        'It caps the signal, not the loudness in the room. That depends on your amplifier and speakers, which can still be loud enough to harm hearing.',
      keywords: 'ceiling peak hearing protection loud',
    },
    notchSettings: {
      title: 'Notch settings',
      lead: 'These are in *$t(chain:title)*. The Quick Setups already choose good values.',
      points: [
        '*$t(chain:notches.maxCount)* is how many notches can work at once, up to 24. When all are busy, the shallowest and oldest makes way.',
        '*$t(chain:notches.maxDepth)* is how far each may cut. Deeper stops stronger rings, and changes the tone more.',
        '*$t(chain:notches.sensitivity)* is how early a ring is caught. Lower it if an instrument’s held notes get notched.',
      ],
      keywords: 'sensitivity max count depth chain detail filters',
    },
    presets: {
      title: '$t(presets:title)',
      lead: 'Keep your own settings for each room or person, up to 100 of them.',
      points: [
        'Get the sound right, open *$t(presets:title)* and tap *$t(presets:newFromCurrent)*.',
        'A preset holds the controls, *$t(main:masterGain)* included. It does not hold the devices, or what *$t(main:predict)* has learned.',
        '*$t(settings:reset.action)*, in *$t(settings:title)*, keeps your presets.',
      ],
      keywords: 'save store recall rename duplicate delete reset language',
    },
    wiring: {
      title: 'Wiring to a powered speaker',
      lead: 'All of the microphone’s sound must pass through the app. You need a class-compliant USB audio interface: one that works without a driver.',
      points: [
        'Turn the speaker right down.',
        'Plug the microphone into input 1 of the interface.',
        'Connect the interface’s output to the speaker’s line input. Left and right carry the same sound.',
        'Connect the interface to this device by USB.',
        'Switch off Direct Monitor. If there is a mix knob instead, turn it fully to Playback or USB.',
      ],
      caution:
        'Direct Monitor sends the microphone straight to the speaker, around the app. Nothing here can stop that from howling, not even *$t(main:mute)*.',
      keywords: 'connect cable plug usb interface direct monitor xlr active',
    },
    mixer: {
      title: 'Wiring through a mixer',
      lead: 'Put the app between the microphone and its mixer channel.',
      points: [
        'Pull that channel’s fader down. Move the microphone’s cable from the mixer to input 1 of the interface.',
        'Connect the interface’s output to that channel’s line input, with 48\u00a0V off on the channel.',
        'Connect the interface to this device by USB, and switch off Direct Monitor.',
        'Switch off the channel’s gate, compressor and effects. They keep changing the sound that *$t(main:predict)* is trying to learn.',
        'Set the channel’s fader, then leave it. Change the volume with *$t(main:masterGain)*.',
      ],
      caution:
        'The microphone must have no other route to the speakers or stage monitors. Other microphones on the mixer are not protected.',
      keywords: 'desk console board channel insert aux connect cable',
    },
    devices: {
      title: '$t(main:audioDevices)',
      lead: 'Choose where the sound comes from and where it goes. Use one interface for both.',
      points: [
        'The input channel is the socket that the microphone is in. The app handles one channel at a time.',
        '*$t(devices:testTone)* plays a one-second beep, even while muted. Turn the speaker down first.',
        'On some devices the system picks the output. It is normally whatever you plugged in last.',
        'Changing a device starts learning again, so do it before the event.',
      ],
      keywords: 'input output channel test tone refresh interface usb',
    },
    placement: {
      title: 'Placing speakers and microphones',
      lead: 'Good placement is free gain, and it adds to what the app can do.',
      points: [
        'Put the speakers nearer to the audience than the microphone is, pointing away from it.',
        'Keep the microphone a hand’s width from the mouth. Halving that distance is worth about 6\u00a0dB.',
        'Aim the back of a directional microphone at the nearest speaker, and never cup its head.',
        'A microphone on a stand can go louder than one that is carried about.',
      ],
      keywords: 'position distance monitor wedge stage lectern pulpit',
    },
    phone: {
      title: 'Getting the phone ready',
      lead: 'For the length of the event, this device is part of the sound system.',
      points: [
        'Turn on Do Not Disturb and switch off alarms. Airplane mode is safer still: the app needs no network.',
        'Keep it charging, through a powered USB hub or adapter, and turn off battery saving.',
        'You can lock the screen: the phone app keeps running. Don’t swipe it closed.',
        'In a browser, keep the tab open and the device awake.',
      ],
      keywords: 'do not disturb charging battery screen off lock notifications airplane background',
    },
    bluetooth: {
      title: 'Avoid Bluetooth',
      lead: 'Bluetooth speakers and headsets do not suit live sound. Use a cable.',
      points: [
        'They delay the voice by a tenth of a second or more. That is heard as an echo and makes it hard to speak.',
        'The delay also drifts, so *$t(main:predict)* keeps losing what it has learned.',
        'An ordinary radio microphone is fine. Plug its receiver into the interface.',
      ],
      keywords: 'wireless airpods airplay headphones speaker radio',
    },
  },
}
