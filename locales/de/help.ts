export default {
  title: 'Hilfe',
  related: 'Siehe auch',
  search: {
    label: 'Hilfe durchsuchen',
    placeholder: 'Suchen: kein Ton, Echo…',
    clear: 'Suche löschen',
    found_one: '{{count}} Ergebnis',
    found_other: '{{count}} Ergebnisse',
    nothing: 'Nichts gefunden für „{{query}}“',
    tryAgain: 'Versuchen Sie ein anderes Wort, oder wählen Sie unten, was Sie hören.',
  },
  replay: {
    title: 'Einführung wiederholen',
    note: 'Der Ton läuft dabei weiter.',
  },
  groups: {
    start: 'Zum Einstieg',
    trouble: 'Wenn etwas nicht stimmt',
    reading: 'Die Anzeigen verstehen',
    controls: 'Die Regler',
    room: 'Verkabelung und Raum',
  },
  drawing: {
    microphone: 'Mikro',
    app: 'Diese App',
    speaker: 'Lautsprecher',
    interface: 'Interface',
    mixer: 'Mischpult',
    audience: 'Publikum',
    feedback: 'Rückkopplung',
    voice: 'Stimme',
    noShortcut: 'Kein direkter Weg',
    low: 'Tiefe Töne',
    high: 'Hohe Töne',
    loop: 'Schall vom Lautsprecher kehrt zum Mikrofon zurück. Die App stoppt ihn und lässt die Stimme durch.',
    direct:
      'Das Mikrofon geht ins Interface, das per USB mit diesem Gerät verbunden ist und den Lautsprecher speist.',
    throughMixer:
      'Mikrofon, Interface, Mischpult und Lautsprecher in Reihe, dieses Gerät am USB des Interfaces. Kein Kabel führt direkt vom Mikrofon zum Pult.',
    placement:
      'Ein Raum von oben. Die Lautsprecher stehen vor dem Mikrofon und zeigen zum Publikum.',
    notches:
      'Zwei Balken hängen an der 0-dB-Linie: ein kurzer bei einem tiefen Ton, ein längerer bei einem hohen.',
  },
  topics: {
    soundCheck: {
      title: 'Soundcheck in fünf Minuten',
      lead: 'Machen Sie ihn, bevor die Leute kommen, mit dem Mikrofon an seinem späteren Platz.',
      points: [
        'Drehen Sie den Lautsprecher leise und schließen Sie alles an. Sprechen Sie: Der Pegel bei *$t(main:input)* muss ausschlagen.',
        'Wählen Sie ein Schnell-Setup oder einen Raum und ziehen Sie den *$t(main:masterGain)* auf etwa −20\u00a0dB.',
        'Schalten Sie *$t(main:predict)* ein. Drehen Sie den Lautsprecher auf, bis die Stimme klar und ohne Pfeifen zu hören ist.',
        'Sprechen Sie 30 Sekunden, bis der Status etwa *$t(main:status.cancelling, {"db":12})* zeigt.',
        'Sprechen Sie weiter und erhöhen Sie den *$t(main:masterGain)* langsam, um je 1 bis 2\u00a0dB. Hören Sie auf, wenn es laut genug ist.',
        'Klingen Wörter nach oder erscheint *$t(main:status.holdingBack, {"db":3})*, gehen Sie 3\u00a0dB zurück und bleiben Sie dort.',
      ],
      caution:
        'Lassen Sie danach *$t(main:predict)* an und die App geöffnet. Sonst beginnt das Lernen von vorn.',
      keywords: 'anfangen start erstes mal einrichten einpfeifen probe',
    },
    feedback: {
      title: 'Was Rückkopplung ist',
      lead: 'Das Mikrofon hört den Lautsprecher, und der spielt es erneut ab. Wird jede Runde lauter als die vorige, klingt es erst nach und pfeift dann.',
      points: [
        '*$t(main:predict)* lernt den Weg des Schalls vom Lautsprecher zum Mikrofon und rechnet ihn heraus. Die Stimme behält ihren Klang.',
        'Notches sind das Sicherheitsnetz. Pfeift noch ein Ton, senkt ein schmaler Filter nur diesen ab.',
        'Ein Schutz wacht immer mit. Ist das Pfeifen schneller als beide, nimmt er den Gain zurück, bis der Raum stabil ist.',
      ],
      caution: 'Jeder Raum hat eine Grenze. Die App verschiebt sie, hebt sie aber nicht auf.',
      keywords: 'feedback pfeifen heulen fiepen koppeln schleife funktionsweise',
    },
    practice: {
      title: 'Der Übungsraum',
      lead: 'Eine aufgenommene Stimme in einem simulierten Raum, mit der echten Verarbeitung. Er braucht kein Mikrofon und lässt Ihre Live-Einstellungen unberührt.',
      points: [
        'Öffnen Sie *$t(main:audioDevices)* und wählen Sie den Übungsraum als Eingang.',
        'Tippen Sie auf *$t(main:unmute)* und erhöhen Sie den *$t(main:masterGain)*, bis es pfeift. Sehen Sie zu, wie die Notches eingreifen.',
        'Senken Sie den Gain, schalten Sie *$t(main:predict)* ein und warten Sie auf eine Anzeige wie *$t(main:status.cancelling, {"db":12})*.',
        'Erhöhen Sie den Gain wieder. Jetzt geht mehr, bevor es pfeift.',
      ],
      keywords: 'demo ausprobieren simulation test üben',
    },
    noSound: {
      title: 'Es kommt kein Ton',
      lead: 'Folgen Sie dem Ton vom Mikrofon bis zum Lautsprecher.',
      points: [
        'Die App startet immer stumm. Tippen Sie auf *$t(main:unmute)* und beachten Sie Hinweise auf dem Hauptbildschirm.',
        'Sprechen Sie. Rührt sich bei *$t(main:input)* nichts, prüfen Sie Schalter, Batterie und Kabel des Mikrofons, den Gain am Interface und 48\u00a0V, falls das Mikrofon sie braucht.',
        'Prüfen Sie unter *$t(main:audioDevices)*, ob Eingang und Kanal zum Mikrofon passen.',
        'Rührt sich bei *$t(main:output)* nichts, erhöhen Sie langsam den *$t(main:masterGain)*.',
        'Schlagen beide aus, tippen Sie unter *$t(main:audioDevices)* auf *$t(devices:testTone)*. Bleibt es still, liegt es am Ausgangsregler des Interfaces, am Kabel oder am Lautsprecher.',
      ],
      keywords: 'still stumm nichts hören leise tot',
    },
    stillRings: {
      title: 'Es pfeift immer noch',
      lead: 'Wenn es gerade pfeift, tippen Sie auf *$t(main:mute)* oder *$t(setups:names.maximumSafety)*. Gehen Sie dann diese Liste durch.',
      points: [
        'Senken Sie den *$t(main:masterGain)* um 3 bis 6\u00a0dB.',
        'Prüfen Sie, ob *$t(main:predict)* an ist und fertig gelernt hat. Bis dahin schützt es weniger.',
        'Schalten Sie am Interface Direct Monitor aus. Was an der App vorbeiläuft, kann sie nicht unterdrücken.',
        'Schalten Sie andere offene Mikrofone stumm. Die App schützt nur das eine, das durch sie läuft.',
        'Bringen Sie das Mikrofon näher an den Mund und weiter weg vom Lautsprecher.',
        'Wird das Mikrofon bewegt, wählen Sie *$t(setups:names.handheld)* und rechnen Sie mit weniger Gain als auf dem Stativ.',
      ],
      keywords: 'rückkopplung feedback pfeifen heulen koppelt notfall laut',
    },
    hollow: {
      title: 'Es klingt hohl oder schwankt',
      lead: 'Meist liegt der Gain dann nah an der Grenze des Raums.',
      points: [
        'Senken Sie den *$t(main:masterGain)* um 3\u00a0dB. Es klingt weniger nach, und die Notches können sich lösen.',
        'Viele tiefe Notches machen die Stimme dünn. Senken Sie den Gain und tippen Sie auf *$t(main:notches.clear)*.',
        'Schalten Sie Direct Monitor aus. Direkte und bearbeitete Stimme zusammen klingen wie durch ein Rohr.',
        'Ein langsames Schweben bei gehaltenen Tönen kommt von der winzigen Frequenzverschiebung in *$t(main:predict)*. Mit weniger Gain lässt es nach. Wählen Sie für Musik *$t(setups:names.singing)*.',
      ],
      keywords: 'dünn metallisch blechern phasing eiert roboter seltsam klang gesang',
    },
    echo: {
      title: 'Es gibt Echo oder Verzögerung',
      lead: 'Der Ton braucht einen Moment ins Gerät und wieder hinaus. Mit einem Interface am Kabel fällt das meist nicht auf.',
      points: [
        'Hören Sie die Stimme doppelt, hat sie einen zweiten Weg. Schalten Sie Direct Monitor aus und nehmen Sie den direkten Mikrofonkanal aus dem Mix.',
        'Verwenden Sie zwischen Mikrofon und Lautsprecher weder Bluetooth noch AirPlay.',
        'Nehmen Sie dasselbe USB-Interface für Eingang und Ausgang.',
        'Browser und manche Android-Handys verzögern stärker. Schließen Sie andere Apps oder probieren Sie ein anderes Gerät.',
      ],
      keywords: 'latenz versatz spät doppelt delay',
    },
    stuckLearning: {
      title: 'Das Lernen hört nicht auf',
      lead: '*$t(main:predict)* braucht mindestens 15 Sekunden Stimme, die über den Lautsprecher läuft. Stille zählt nicht.',
      points: [
        'Prüfen Sie, dass die App nicht stumm ist und die Stimme aus dem Lautsprecher kommt.',
        'Achten Sie beim Sprechen auf den Pegel bei *$t(main:input)*. Bewegt er sich kaum, drehen Sie den Gain am Interface auf.',
        'Sprechen Sie 30 Sekunden in normalen Sätzen. Aus Sprache lernt es mehr als aus einem gehaltenen Ton.',
        'Halten Sie das Mikrofon ruhig und stoppen Sie Musik.',
      ],
      keywords: 'hängt lernt den raum warten endlos',
    },
    sampleRate: {
      title: '„$t(main:status.needsRate)“',
      lead: 'Die App arbeitet mit 48000\u00a0Hz, Ihr Gerät läuft mit einer anderen Abtastrate.',
      points: [
        'Senken Sie zuerst den *$t(main:masterGain)*.',
        'Öffnen Sie *$t(main:audioDevices)* und wählen Sie 48000\u00a0Hz.',
        'Ändert sich nichts, stellen Sie 48\u00a0kHz am Interface oder in der App des Herstellers ein. Schließen Sie andere Audio-Apps und stecken Sie es neu ein.',
      ],
      caution:
        'Bis dahin werden *$t(main:predict)*, die Notches und die *$t(main:clarityChain)* umgangen. *$t(main:mute)*, *$t(main:masterGain)*, der Schutz und der *$t(main:limiter)* arbeiten weiter.',
      keywords: 'abtastrate samplerate 48\u00a0kHz 44100 44,1',
    },
    permission: {
      title: 'Das Mikrofon ist nicht erlaubt',
      lead: 'Die App braucht den Mikrofonzugriff für jeden Eingang, auch für USB-Interfaces. Sie nimmt nichts auf und sendet nichts.',
      points: [
        '*iPhone und iPad:* Öffnen Sie in den Einstellungen Datenschutz & Sicherheit, dann Mikrofon, und schalten Sie diese App ein.',
        '*Android:* Öffnen Sie in den Einstellungen Apps, diese App, Berechtigungen, Mikrofon. Erlauben Sie es während der Nutzung der App: „Nur dieses Mal“ läuft ab.',
        '*Browser:* Wählen Sie das Symbol neben der Webadresse und erlauben Sie das Mikrofon. Auch der Computer muss es dem Browser erlauben.',
        'Auf Schul- oder Firmengeräten und bei Kindersicherung kann nur die Sperre aufheben, wer das Gerät verwaltet.',
        'Kehren Sie dann zur App zurück. Der Hinweis verschwindet von selbst.',
      ],
      keywords: 'berechtigung zugriff abgelehnt blockiert datenschutz einstellungen aufnahme',
    },
    deviceLost: {
      title: 'Das Interface wurde getrennt',
      lead: 'Die App stoppt den Ton und wartet auf Sie, damit nicht der Lautsprecher des Handys zu pfeifen beginnt.',
      points: [
        'Stecken Sie das Interface wieder ein, fest an beiden Enden.',
        'Tippen Sie im Hinweis auf *$t(devices:resume)*. Oder wechseln Sie dort bei geringer Lautstärke zu den eingebauten Geräten.',
        'Sprechen Sie 30 Sekunden, falls *$t(main:predict)* den Raum neu lernen muss.',
        'Passiert es öfter, probieren Sie ein anderes Kabel oder einen USB-Hub mit Netzteil.',
      ],
      keywords: 'abgezogen ausgesteckt gerät verloren kabel usb',
    },
    interrupted: {
      title: 'Ein Anruf hat den Ton pausiert',
      lead: 'Anrufe, Wecker und andere Audio-Apps können dieser App den Ton wegnehmen.',
      points: [
        'Danach blendet der Ton von selbst wieder ein.',
        'Falls nicht, öffnen Sie die App und tippen Sie auf *$t(devices:resume)*.',
        'Rührt sich danach bei *$t(main:input)* nichts, schließen Sie andere Apps, die das Mikrofon nutzen.',
      ],
      keywords: 'unterbrechung wecker siri assistent pause fortsetzen',
    },
    learning: {
      title: '„$t(main:status.learning)“',
      lead: '*$t(main:predict)* ermittelt, wie der Schall vom Lautsprecher zurück zum Mikrofon gelangt.',
      points: [
        'Es lernt aus der Stimme selbst, ohne Messrauschen. Etwa 30 Sekunden Sprechen genügen meist.',
        'Halten Sie den Gain mäßig, bis der Status wechselt.',
        'Es beginnt von vorn, wenn Sie *$t(main:predict)* ausschalten oder Gerät oder Abtastrate ändern. Beim Wechsel von Setup oder Preset geht nichts verloren.',
      ],
      keywords: 'status predict lernen warten einmessen',
    },
    cancelling: {
      title: '„$t(main:status.cancelling, {"db":"X"})“',
      lead: 'Die Zahl sagt, wie stark *$t(main:predict)* den Schall absenkt, der zum Mikrofon zurückkehrt. Sie wird aus dem laufenden Ton geschätzt.',
      points: [
        'Sie sinkt, wenn sich Mikrofon oder Menschen bewegen, und erholt sich beim Weitersprechen.',
        'Eine kleine Zahl ist in Ordnung, wenn wenig Schall zurückkommt. Mit Kopfhörern liegt sie nahe 0.',
      ],
      caution:
        'Sie ist keine Gain-Reserve. 20\u00a0dB in der Anzeige heißt nicht, dass Sie 20\u00a0dB zugeben können. Erhöhen Sie langsam, und hören Sie hin.',
      keywords: 'status zahl db reserve headroom unterdrückung predict',
    },
    holdingBack: {
      title: '„$t(main:status.holdingBack, {"db":"X"})“',
      lead: 'Die App hält den Gain um so viel unter dem Fader, damit der Raum nicht pfeift.',
      points: [
        'Das geschieht, wenn es zu pfeifen beginnt, und eine Weile nachdem Sie den Ton einschalten, *$t(main:predict)* ausschalten oder die Notches löschen.',
        'Der Gain kommt von selbst zurück, so schnell es stabil geht. Ein höherer Fader beschleunigt das nicht.',
        'Bleibt die Zahl stehen, verlangen Sie mehr, als der Raum hergibt. Senken Sie den *$t(main:masterGain)* etwa um diesen Wert.',
        'Nach *$t(setups:names.maximumSafety)* kann es so bleiben, bis Sie den Fader wieder bewegen.',
      ],
      keywords: 'status schutz leiser lautstärke gefallen zurückhalten',
    },
    notches: {
      title: 'Die Notch-Anzeige lesen',
      lead: 'Jeder Balken ist ein Ton, der gepfiffen hat und abgesenkt wurde. Eine leere Anzeige ist ein gutes Zeichen.',
      points: [
        'Von links nach rechts geht es vom tiefen Brummen zum hohen Pfeifen. Je länger der Balken, desto stärker die Absenkung. Tippen Sie auf einen Balken für Details.',
        'Ein Notch beginnt bei −3\u00a0dB und wird tiefer, solange es pfeift. Nach einer Minute Ruhe löst er sich langsam.',
        '↓ markiert einen Notch, der gerade eingegriffen hat, ↑ einen, der sich löst.',
        'Ein paar kurze Balken sind normal. Viele lange bedeuten zu viel Gain oder ein Mikrofon zu nah am Lautsprecher.',
        '*$t(main:notches.clear)* entfernt alle, etwa nachdem Sie ein Mikrofon umgestellt haben. Zur Sicherheit sinkt der Gain kurz.',
      ],
      keywords: 'aktive notches balken grafik frequenz tiefe filter kerbfilter löschen',
    },
    meters: {
      title: 'Die Pegelanzeigen lesen',
      lead: '*$t(main:input)* zeigt, was vom Mikrofon kommt. *$t(main:output)* zeigt, was die App zum Lautsprecher schickt.',
      points: [
        'Stellen Sie den Gain am Interface so ein, dass lautes Sprechen bei *$t(main:input)* etwa −12 erreicht.',
        '*$t(main:meters.clip)* am Eingang bedeutet Verzerrung, die die App nicht beheben kann. Drehen Sie den Gain am Interface zurück.',
        'Die Anzeige *$t(main:limiter)* zeigt, wie stark Spitzen abgesenkt werden. Sie sollte meist leer sein.',
        '*$t(main:input)* schlägt auch stummgeschaltet aus. So prüfen Sie ein Mikrofon lautlos.',
      ],
      keywords: 'pegel eingang ausgang clip übersteuern spitze verzerrung dbfs',
    },
    predict: {
      title: '$t(main:predict)',
      lead: 'Die eigentliche Rückkopplungsunterdrückung. Eingeschaltet ist sie grün, beim Start der App ist sie immer aus.',
      points: [
        'Sie lernt den Weg vom Lautsprecher zum Mikrofon und rechnet heraus, was zurückkommt. Ändert sich der Raum, lernt sie weiter.',
        'Nur solange es rückkoppelt oder sie das prüft, verschiebt sie die Stimme um bis zu 3,2\u00a0Hz und schneidet oberhalb von 17\u00a0kHz ab. Bei Sprache hört man das kaum; ein lang gesungener Ton kann leicht schweben.',
        '*$t(chain:predict.speed)* finden Sie unter *$t(chain:title)*: *$t(chain:predict.fast)* für ein bewegtes Mikrofon, *$t(chain:predict.slow)* für ein festes.',
        'Beim Ausschalten sinkt zuerst der Gain. Nach dem Einschalten lernt sie erneut.',
        'Ausgeschaltet hört sie weiter mit, damit der Schutz den Raum kennt, unterdrückt und verschiebt aber nichts.',
      ],
      keywords: 'unterdrückung rückkopplung frequenzverschiebung tonhöhe tempo anpassung grün',
    },
    mute: {
      title: '$t(main:mute)',
      lead: 'Die App startet immer stumm, denn der gespeicherte Gain kann zu hoch sein, bis *$t(main:predict)* den Raum gelernt hat.',
      points: [
        'Tippen Sie auf *$t(main:unmute)* oder schalten Sie *$t(main:predict)* zum ersten Mal ein, und der Ton blendet ein.',
        'Schalten Sie selbst stumm, bringt nur diese Taste den Ton zurück. Kein Setup und kein Preset tut das.',
        'Pegelanzeigen und Notches arbeiten auch stummgeschaltet. Der *$t(devices:testTone)* ist trotzdem zu hören.',
      ],
      keywords: 'mute stummschalten ton an still start',
    },
    gain: {
      title: '$t(main:masterGain)',
      lead: 'Der Lautstärke-Fader der App, von −60 bis +12\u00a0dB. Bei 0\u00a0dB gibt er nichts zu und nimmt nichts weg.',
      points: [
        'Die Tasten − und + bewegen ihn um 1\u00a0dB. So geht es am sichersten nach oben.',
        'Leiser wird es sofort, lauter nur sanft. Ein versehentliches Tippen auf die Bahn lässt ihn nicht nach oben springen.',
        'Ändern Sie die Lautstärke nach dem Soundcheck hier. Drehen Sie an Interface, Mischpult oder Lautsprecher, muss *$t(main:predict)* nachlernen.',
      ],
      keywords: 'lautstärke fader lauter leiser pegel regler',
    },
    setups: {
      title: 'Schnell-Setups und Räume',
      lead: 'Ein Tippen stellt alle Regler ein. Schnell-Setups richten sich nach Stimme und Mikrofon, Räume nach dem Ort. Es gilt, was Sie zuletzt antippen.',
      points: [
        'Sie setzen auch den *$t(main:masterGain)*: Sehen Sie danach auf den Fader. Nie schalten sie den Ton ein oder *$t(main:predict)* aus.',
        '*$t(setups:names.maximumSafety)* ist für Rückkopplung außer Kontrolle. Es schaltet *$t(main:predict)* ein, stellt die Notches auf das Stärkste und macht den Ton nie lauter.',
        'Ändern Sie danach einen Regler, steht dort *$t(setups:modified)*.',
      ],
      keywords:
        'maximale sicherheit raumtyp geändert sprache predigt gesang handmikrofon headset ansteck',
    },
    clarity: {
      title: '$t(main:clarityChain)',
      lead: 'Vier Stufen, die Worte verständlicher machen. Ein Schalter auf dem Hauptbildschirm schaltet alle; unter *$t(chain:title)* stellen Sie jede ein.',
      points: [
        'Der *$t(chain:deEsser.title)* mildert scharfe S-Laute. Senken Sie die Schwelle für mehr Wirkung und legen Sie die Frequenz auf das Zischen.',
        '*$t(chain:clarity.title)* nimmt Rumpeln und Dröhnen heraus. Zu viel macht die Stimme dünn.',
        '*$t(chain:presence.title)* hebt den Bereich an, in dem man Worte versteht. Das bringt auch das Pfeifen näher.',
        'Der *$t(chain:leveler.title)* führt laute und leise Stimmen zu seinem Zielpegel. Er gibt höchstens 6\u00a0dB zu und hält in Pausen still.',
      ],
      keywords:
        'klang equalizer eq de-esser präsenz leveler kompressor zischlaute dumpf verständlichkeit',
    },
    limiter: {
      title: '$t(main:limiter)',
      lead: 'Er lässt keine Spitze über die Obergrenze, auch keinen Schrei und kein fallendes Mikrofon. Lassen Sie ihn an.',
      points: [
        'Die Obergrenze stellen Sie unter *$t(chain:title)* ein.',
        'Arbeitet er ständig, klingt die Stimme gepresst. Senken Sie den *$t(main:masterGain)*.',
      ],
      caution:
        'Er begrenzt das Signal, nicht die Lautstärke im Raum. Die hängt von Verstärker und Lautsprechern ab und kann dem Gehör weiterhin schaden.',
      keywords: 'obergrenze spitze gehör schutz laut begrenzer',
    },
    notchSettings: {
      title: 'Notches einstellen',
      lead: 'Diese Regler finden Sie unter *$t(chain:title)*. Die Schnell-Setups wählen bereits gute Werte.',
      points: [
        '*$t(chain:notches.maxCount)*: wie viele Notches gleichzeitig arbeiten, bis zu 24. Sind alle belegt, weicht der flachste und älteste.',
        '*$t(chain:notches.maxDepth)*: wie weit jeder absenken darf. Tiefer stoppt stärkeres Pfeifen, verändert aber den Klang mehr.',
        '*$t(chain:notches.sensitivity)*: wie früh ein Pfeifen erkannt wird. Senken Sie sie, wenn gehaltene Töne eines Instruments Notches auslösen.',
      ],
      keywords: 'empfindlichkeit anzahl tiefe max filter',
    },
    presets: {
      title: '$t(presets:title)',
      lead: 'Speichern Sie eigene Einstellungen für jeden Raum und jede Person, bis zu 100.',
      points: [
        'Stellen Sie den Klang ein, öffnen Sie *$t(presets:title)* und tippen Sie auf *$t(presets:newFromCurrent)*.',
        'Ein Preset enthält die Regler samt *$t(main:masterGain)*. Die Geräte und das, was *$t(main:predict)* gelernt hat, enthält es nicht.',
        '*$t(settings:reset.action)* unter *$t(settings:title)* behält Ihre Presets.',
      ],
      keywords: 'speichern abrufen umbenennen duplizieren löschen zurücksetzen sprache',
    },
    wiring: {
      title: 'Anschluss an eine Aktivbox',
      lead: 'Der ganze Ton des Mikrofons muss durch die App laufen. Sie brauchen ein USB-Audio-Interface, das „class compliant“ ist, also ohne Treiber läuft.',
      points: [
        'Drehen Sie den Lautsprecher ganz leise.',
        'Stecken Sie das Mikrofon in Eingang 1 des Interfaces.',
        'Verbinden Sie den Ausgang des Interfaces mit dem Line-Eingang des Lautsprechers. Links und rechts führen denselben Ton.',
        'Verbinden Sie das Interface per USB mit diesem Gerät.',
        'Schalten Sie Direct Monitor aus. Gibt es stattdessen einen Mix-Regler, drehen Sie ihn ganz auf Playback oder USB.',
      ],
      caution:
        'Direct Monitor schickt das Mikrofon an der App vorbei zum Lautsprecher. Dieses Pfeifen kann hier nichts stoppen, nicht einmal *$t(main:mute)*.',
      keywords: 'verkabelung anschließen kabel usb interface direct monitor xlr lautsprecher',
    },
    mixer: {
      title: 'Anschluss über ein Mischpult',
      lead: 'Setzen Sie die App zwischen das Mikrofon und seinen Kanal am Mischpult.',
      points: [
        'Ziehen Sie den Fader dieses Kanals herunter. Stecken Sie das Mikrofonkabel vom Pult in Eingang 1 des Interfaces um.',
        'Verbinden Sie den Ausgang des Interfaces mit dem Line-Eingang des Kanals. 48\u00a0V bleiben dort aus.',
        'Verbinden Sie das Interface per USB mit diesem Gerät und schalten Sie Direct Monitor aus.',
        'Schalten Sie Gate, Kompressor und Effekte des Kanals aus. Sie verändern ständig den Ton, den *$t(main:predict)* lernen will.',
        'Stellen Sie den Kanalfader ein und lassen Sie ihn stehen. Ändern Sie die Lautstärke mit dem *$t(main:masterGain)*.',
      ],
      caution:
        'Das Mikrofon darf keinen anderen Weg zu Lautsprechern oder Monitoren haben. Andere Mikrofone am Pult sind nicht geschützt.',
      keywords: 'mixer pult kanal insert aux verkabelung anschließen',
    },
    devices: {
      title: '$t(main:audioDevices)',
      lead: 'Wählen Sie, woher der Ton kommt und wohin er geht. Nehmen Sie für beides dasselbe Interface.',
      points: [
        'Der Eingangskanal ist die Buchse, in der das Mikrofon steckt. Die App bearbeitet jeweils einen Kanal.',
        '*$t(devices:testTone)* spielt eine Sekunde lang einen Piepton, auch stummgeschaltet. Drehen Sie vorher den Lautsprecher leise.',
        'Auf manchen Geräten wählt das System den Ausgang. Meist ist es das zuletzt Angeschlossene.',
        'Ein Gerätewechsel startet das Lernen neu. Erledigen Sie ihn vor der Veranstaltung.',
      ],
      keywords: 'eingang ausgang kanal testton aktualisieren interface usb geräte',
    },
    placement: {
      title: 'Boxen und Mikrofone aufstellen',
      lead: 'Gute Aufstellung ist geschenkter Gain, zusätzlich zu dem, was die App schafft.',
      points: [
        'Stellen Sie die Lautsprecher näher ans Publikum als das Mikrofon, und von ihm abgewandt.',
        'Halten Sie das Mikrofon eine Handbreit vor den Mund. Der halbe Abstand bringt etwa 6\u00a0dB.',
        'Richten Sie die Rückseite eines Richtmikrofons zum nächsten Lautsprecher, und umschließen Sie nie den Korb mit der Hand.',
        'Ein Mikrofon auf dem Stativ kann lauter sein als eines, das herumgetragen wird.',
      ],
      keywords: 'lautsprecher position aufstellung abstand monitor bühne rednerpult kanzel',
    },
    phone: {
      title: 'Das Handy vorbereiten',
      lead: 'Für die Dauer der Veranstaltung ist dieses Gerät Teil der Anlage.',
      points: [
        'Schalten Sie „Nicht stören“ ein und Wecker aus. Noch sicherer ist der Flugmodus: Die App braucht kein Netz.',
        'Laden Sie es über einen USB-Hub oder Adapter mit Netzteil, und schalten Sie den Energiesparmodus aus.',
        'Sie können den Bildschirm sperren: Die Handy-App läuft weiter. Wischen Sie sie nicht weg.',
        'Lassen Sie im Browser den Tab offen und das Gerät wach.',
      ],
      keywords:
        'nicht stören laden akku bildschirm aus sperren mitteilungen flugmodus hintergrund telefon',
    },
    bluetooth: {
      title: 'Bluetooth vermeiden',
      lead: 'Bluetooth-Boxen und -Headsets eignen sich nicht für Live-Ton. Nehmen Sie ein Kabel.',
      points: [
        'Sie verzögern die Stimme um eine Zehntelsekunde oder mehr. Das klingt wie ein Echo und stört beim Sprechen.',
        'Die Verzögerung schwankt außerdem, sodass *$t(main:predict)* das Gelernte immer wieder verliert.',
        'Ein übliches Funkmikrofon ist in Ordnung. Schließen Sie seinen Empfänger ans Interface an.',
      ],
      keywords: 'kabellos drahtlos airpods airplay kopfhörer box funk',
    },
  },
}
