export default {
  title: 'Aide',
  related: 'Voir aussi',
  search: {
    label: 'Rechercher dans l’aide',
    placeholder: 'Chercher\u00a0: écho, larsen…',
    clear: 'Effacer la recherche',
    found_one: '{{count}} résultat',
    found_other: '{{count}} résultats',
    nothing: 'Aucun résultat pour «\u00a0{{query}}\u00a0»',
    tryAgain: 'Essayez un autre mot, ou choisissez ci-dessous ce que vous entendez.',
  },
  replay: {
    title: 'Revoir l’accueil',
    note: 'Le son continue pendant ce temps.',
  },
  groups: {
    start: 'Pour commencer',
    trouble: 'En cas de problème',
    reading: 'Lire l’écran',
    controls: 'Les commandes',
    room: 'Le câblage et la salle',
  },
  drawing: {
    microphone: 'Micro',
    app: 'Cette app',
    speaker: 'Enceinte',
    interface: 'Interface',
    mixer: 'Table',
    audience: 'Public',
    feedback: 'Larsen',
    voice: 'Voix',
    noShortcut: 'Pas de trajet direct',
    low: 'Grave',
    high: 'Aigu',
    loop: 'Le son de l’enceinte revient au micro. L’app l’arrête et laisse passer la voix.',
    direct:
      'Le micro entre dans l’interface, reliée à cet appareil en USB, qui alimente l’enceinte.',
    throughMixer:
      'Micro, interface, table et enceinte à la suite, avec cet appareil sur l’USB de l’interface. Aucun câble ne va du micro directement à la table.',
    placement: 'Une salle vue du dessus. Les enceintes sont en avant du micro, face au public.',
    notches:
      'Deux barres descendent de la ligne 0\u00a0dB\u00a0: une courte dans le grave, une plus longue dans l’aigu.',
  },
  topics: {
    soundCheck: {
      title: 'Une balance en cinq minutes',
      lead: 'À faire avant l’arrivée du public, avec le micro à sa place définitive.',
      points: [
        'Baissez l’enceinte et branchez tout. Parlez et vérifiez que le vumètre *$t(main:input)* bouge.',
        'Choisissez un réglage rapide ou un lieu, puis descendez le *$t(main:masterGain)* vers −20\u00a0dB.',
        'Activez *$t(main:predict)*. Montez l’enceinte jusqu’à bien entendre la voix, sans sifflement.',
        'Parlez 30 secondes, jusqu’à ce que l’état indique par exemple *$t(main:status.cancelling, {"db":12})*.',
        'Continuez à parler et montez lentement le *$t(main:masterGain)*, de 1 ou 2\u00a0dB à la fois. Arrêtez quand c’est assez fort.',
        'Si les mots résonnent, ou si vous lisez *$t(main:status.holdingBack, {"db":3})*, redescendez de 3\u00a0dB et restez-y.',
      ],
      caution:
        'Laissez ensuite *$t(main:predict)* activé et l’app ouverte. Sinon, l’analyse recommence.',
      keywords: 'démarrer commencer première fois réglage soundcheck répétition',
    },
    feedback: {
      title: 'Qu’est-ce que le larsen\u00a0?',
      lead: 'Le micro capte l’enceinte, qui rejoue ce son. Quand chaque tour est plus fort que le précédent, le son accroche, puis siffle.',
      points: [
        '*$t(main:predict)* apprend le trajet du son de l’enceinte au micro, et le soustrait. La voix garde son timbre.',
        'Les notchs servent de filet de sécurité. Si une note siffle encore, un filtre étroit n’atténue qu’elle.',
        'Une protection veille en permanence. Si un larsen échappe aux deux, elle baisse le gain jusqu’à ce que la salle soit stable.',
      ],
      caution: 'Toute salle a une limite. L’app la repousse, mais ne la supprime pas.',
      keywords: 'feedback sifflement accrochage boucle fonctionnement',
    },
    practice: {
      title: 'La Salle d’essai',
      lead: 'Une voix enregistrée dans une salle simulée, avec le vrai traitement. Aucun micro n’est requis, et vos réglages réels restent intacts.',
      points: [
        'Ouvrez *$t(main:audioDevices)* et choisissez la Salle d’essai comme entrée.',
        'Touchez *$t(main:unmute)* et montez le *$t(main:masterGain)* jusqu’au sifflement. Regardez les notchs l’attraper.',
        'Baissez le gain, activez *$t(main:predict)* et attendez de lire par exemple *$t(main:status.cancelling, {"db":12})*.',
        'Remontez le gain\u00a0: il va maintenant plus loin avant de siffler.',
      ],
      keywords: 'démo essayer simulation test entraînement',
    },
    noSound: {
      title: 'Il n’y a pas de son',
      lead: 'Suivez le son, du micro jusqu’à l’enceinte.',
      points: [
        'À l’ouverture, le son est toujours coupé. Touchez *$t(main:unmute)* et suivez l’éventuel bandeau de l’écran principal.',
        'Parlez. Si le vumètre *$t(main:input)* ne bouge pas, vérifiez l’interrupteur, la pile et le câble du micro, le gain de l’interface, et le 48\u00a0V si le micro en a besoin.',
        'Dans *$t(main:audioDevices)*, vérifiez que l’entrée et son canal sont bien ceux du micro.',
        'Si le vumètre *$t(main:output)* ne bouge pas, montez lentement le *$t(main:masterGain)*.',
        'Si les deux bougent, touchez *$t(devices:testTone)* dans *$t(main:audioDevices)*. Sans bip, cherchez du côté du volume de sortie de l’interface, du câble ou de l’enceinte.',
      ],
      keywords: 'silence muet rien aucun coupé entends',
    },
    stillRings: {
      title: 'Ça siffle encore',
      lead: 'Si ça siffle en ce moment, touchez *$t(main:mute)* ou *$t(setups:names.maximumSafety)*. Suivez ensuite cette liste.',
      points: [
        'Baissez le *$t(main:masterGain)* de 3 à 6\u00a0dB.',
        'Vérifiez que *$t(main:predict)* est activé et a fini son analyse. D’ici là, il protège moins.',
        'Désactivez Direct Monitor sur l’interface. Un son qui contourne l’app ne peut pas être annulé.',
        'Coupez les autres micros ouverts. L’app ne protège que celui qui la traverse.',
        'Rapprochez le micro de la bouche et éloignez-le de l’enceinte.',
        'Si le micro se déplace, choisissez *$t(setups:names.handheld)* et comptez sur moins de gain que sur un pied.',
      ],
      keywords: 'larsen feedback sifflement accroche urgence fort',
    },
    hollow: {
      title: 'Le son est creux ou ondule',
      lead: 'En général, c’est que le gain approche la limite de la salle.',
      points: [
        'Baissez le *$t(main:masterGain)* de 3\u00a0dB. Il reste moins de résonance, et les notchs peuvent se relâcher.',
        'Trop de notchs profonds amaigrissent la voix. Baissez le gain, puis touchez *$t(main:notches.clear)*.',
        'Désactivez Direct Monitor. Mélangées, la voix directe et la voix traitée sonnent comme dans un tuyau.',
        'Une lente ondulation sur les notes tenues vient du léger décalage de fréquence de *$t(main:predict)*. Elle diminue avec le gain. Pour la musique, choisissez *$t(setups:names.singing)*.',
      ],
      keywords: 'métallique maigre tuyau phasing robot bizarre timbre chant',
    },
    echo: {
      title: 'Il y a un écho ou un retard',
      lead: 'Le son met un instant à entrer dans l’appareil et à en ressortir. Avec une interface filaire, c’est en général imperceptible.',
      points: [
        'Si vous entendez la voix deux fois, elle a un second trajet. Désactivez Direct Monitor et retirez du mixage la tranche directe du micro.',
        'N’utilisez ni Bluetooth ni AirPlay entre le micro et l’enceinte.',
        'Utilisez la même interface USB en entrée et en sortie.',
        'Les navigateurs et certains téléphones Android ajoutent plus de retard. Fermez les autres apps ou essayez un autre appareil.',
      ],
      keywords: 'latence décalage délai double',
    },
    stuckLearning: {
      title: 'L’analyse ne finit jamais',
      lead: '*$t(main:predict)* a besoin d’au moins 15 secondes de voix, diffusée par l’enceinte. Le silence ne compte pas.',
      points: [
        'Vérifiez que le son n’est pas coupé et que la voix sort bien de l’enceinte.',
        'Regardez le vumètre *$t(main:input)* en parlant. S’il bouge à peine, montez le gain de l’interface.',
        'Parlez normalement pendant 30 secondes. La parole lui en apprend plus qu’une note tenue.',
        'Gardez le micro immobile et arrêtez la musique.',
      ],
      keywords: 'bloqué apprentissage salle attente',
    },
    sampleRate: {
      title: '«\u00a0$t(main:status.needsRate)\u00a0»',
      lead: 'L’app fonctionne à 48000\u00a0Hz, et votre appareil tourne à une autre fréquence.',
      points: [
        'Baissez d’abord le *$t(main:masterGain)*.',
        'Ouvrez *$t(main:audioDevices)* et choisissez 48000\u00a0Hz.',
        'Si rien ne change, réglez 48\u00a0kHz sur l’interface ou dans l’app de son fabricant. Fermez les autres apps audio et rebranchez-la.',
      ],
      caution:
        'D’ici là, *$t(main:predict)*, les notchs et la *$t(main:clarityChain)* sont contournés. *$t(main:mute)*, le *$t(main:masterGain)*, la protection et le *$t(main:limiter)* restent actifs.',
      keywords: 'fréquence d’échantillonnage 48\u00a0kHz 44100 44,1',
    },
    permission: {
      title: 'Le micro n’est pas autorisé',
      lead: 'L’app a besoin de l’accès au micro pour toute entrée, même une interface USB. Elle n’enregistre rien et n’envoie rien.',
      points: [
        '*iPhone et iPad\u00a0:* dans Réglages, ouvrez Confidentialité et sécurité, puis Micro, et activez cette app.',
        '*Android\u00a0:* dans Paramètres, ouvrez Applications, cette app, Autorisations, Micro. Autorisez-le pendant l’utilisation de l’app\u00a0: «\u00a0uniquement cette fois-ci\u00a0» expire.',
        '*Navigateur\u00a0:* cliquez sur l’icône à côté de l’adresse du site et autorisez le micro. Les réglages de confidentialité de l’ordinateur doivent aussi autoriser le navigateur.',
        'Sur un appareil scolaire, professionnel ou sous contrôle parental, seule la personne qui le gère peut lever le blocage.',
        'Revenez ensuite dans l’app. Le bandeau disparaît tout seul.',
      ],
      keywords:
        'autorisation permission accès refusé bloqué confidentialité réglages enregistrement',
    },
    deviceLost: {
      title: 'L’interface a été débranchée',
      lead: 'L’app arrête le son et vous attend, pour que le haut-parleur du téléphone ne se mette pas à siffler.',
      points: [
        'Rebranchez l’interface, fermement des deux côtés.',
        'Touchez *$t(devices:resume)* dans le bandeau. Ou passez-y aux appareils intégrés, à faible volume.',
        'Parlez 30 secondes, au cas où *$t(main:predict)* devrait réapprendre la salle.',
        'Si cela se répète, essayez un autre câble ou un hub USB alimenté.',
      ],
      keywords: 'déconnecté appareil perdu câble usb',
    },
    interrupted: {
      title: 'Un appel a suspendu le son',
      lead: 'Un appel, une alarme ou une autre app audio peut prendre le son à cette app.',
      points: [
        'Quand c’est fini, le son revient tout seul, en douceur.',
        'Sinon, ouvrez l’app et touchez *$t(devices:resume)*.',
        'Si le vumètre *$t(main:input)* reste ensuite immobile, fermez toute autre app qui utilise le micro.',
      ],
      keywords: 'interruption alarme siri assistant pause reprendre arrêt',
    },
    learning: {
      title: '«\u00a0$t(main:status.learning)\u00a0»',
      lead: '*$t(main:predict)* cherche comment le son revient de l’enceinte au micro.',
      points: [
        'Il apprend avec la voix elle-même, sans bruit de mesure. Environ 30 secondes de parole suffisent en général.',
        'Gardez un gain modéré jusqu’à ce que l’état change.',
        'Il recommence si vous désactivez *$t(main:predict)*, ou changez d’appareil ou de fréquence d’échantillonnage. Changer de réglage ou de préréglage ne lui fait rien perdre.',
      ],
      keywords: 'état predict apprentissage attendre',
    },
    cancelling: {
      title: '«\u00a0$t(main:status.cancelling, {"db":"X"})\u00a0»',
      lead: 'Ce nombre dit de combien *$t(main:predict)* atténue le son qui revient au micro. Il est estimé sur le son réel.',
      points: [
        'Il baisse quand le micro ou les gens bougent, et remonte au fil de la parole.',
        'Un nombre faible est normal quand peu de son revient. Au casque, il reste proche de 0.',
      ],
      caution:
        'Ce n’est pas une réserve de gain. Lire 20\u00a0dB ne veut pas dire que vous pouvez ajouter 20\u00a0dB. Montez lentement, et écoutez.',
      keywords: 'état nombre db marge réserve annulation predict',
    },
    holdingBack: {
      title: '«\u00a0$t(main:status.holdingBack, {"db":"X"})\u00a0»',
      lead: 'L’app maintient le gain d’autant sous le fader, pour que la salle ne siffle pas.',
      points: [
        'Cela arrive quand un larsen démarre, et un moment après avoir rétabli le son, désactivé *$t(main:predict)* ou effacé les notchs.',
        'Le gain revient tout seul, aussi vite que la stabilité le permet. Monter le fader n’accélère rien.',
        'Si le nombre reste affiché, vous demandez plus que la salle ne permet. Baissez le *$t(main:masterGain)* d’à peu près autant.',
        'Après *$t(setups:names.maximumSafety)*, la retenue peut durer jusqu’au prochain mouvement du fader.',
      ],
      keywords: 'état protection moins fort volume baisse retenue',
    },
    notches: {
      title: 'Lire l’affichage des notchs',
      lead: 'Chaque barre est une fréquence qui a sifflé et a été atténuée. Un affichage vide est bon signe.',
      points: [
        'De gauche à droite, on va du grave à l’aigu. Plus la barre est longue, plus la coupe est profonde. Touchez une barre pour ses détails.',
        'Un notch commence à −3\u00a0dB et se creuse tant que ça siffle. Après une minute de calme, il se relâche lentement.',
        '↓ signale un notch qui vient de couper, et ↑ un notch qui se relâche.',
        'Quelques barres courtes sont normales. Beaucoup de longues signalent trop de gain, ou un micro trop près d’une enceinte.',
        '*$t(main:notches.clear)* les retire tous, ce qui est utile après avoir déplacé un micro. Par prudence, le gain baisse un instant.',
      ],
      keywords: 'notch actifs barres graphique fréquence profondeur filtre coupe-bande effacer',
    },
    meters: {
      title: 'Lire les vumètres',
      lead: '*$t(main:input)* montre ce que le micro envoie. *$t(main:output)* montre ce que l’app envoie à l’enceinte.',
      points: [
        'Réglez le gain de l’interface pour qu’une voix forte atteigne environ −12 sur *$t(main:input)*.',
        '*$t(main:meters.clip)* à l’entrée signale une distorsion que l’app ne peut pas réparer. Baissez le gain de l’interface.',
        'Le vumètre *$t(main:limiter)* montre de combien les crêtes sont réduites. Il doit rester vide la plupart du temps.',
        '*$t(main:input)* bouge même quand le son est coupé\u00a0: vous pouvez vérifier un micro en silence.',
      ],
      keywords: 'niveau entrée sortie saturation crête distorsion dbfs',
    },
    predict: {
      title: '$t(main:predict)',
      lead: 'L’anti-larsen principal. Il est vert quand il est activé, et toujours désactivé à l’ouverture de l’app.',
      points: [
        'Il apprend le trajet de l’enceinte au micro et soustrait ce qui revient. Il continue d’apprendre quand la salle change.',
        'Seulement quand le son reboucle, ou pour le vérifier, il décale la voix de 3,2\u00a0Hz au plus et coupe au-dessus de 17\u00a0kHz. C’est à peine audible sur la parole\u00a0; une longue note chantée peut onduler légèrement.',
        '*$t(chain:predict.speed)* se règle dans *$t(chain:title)*\u00a0: *$t(chain:predict.fast)* pour un micro qui bouge, *$t(chain:predict.slow)* pour un micro fixe.',
        'Le désactiver baisse d’abord le gain. Réactivé, il reprend son analyse.',
        'Désactivé, il écoute toujours, pour que la protection connaisse la salle, mais il n’annule et ne décale rien.',
      ],
      keywords: 'anti-larsen annulation décalage fréquence hauteur vitesse adaptation vert',
    },
    mute: {
      title: '$t(main:mute)',
      lead: 'L’app s’ouvre toujours son coupé, car le gain enregistré peut être trop élevé tant que *$t(main:predict)* n’a pas appris la salle.',
      points: [
        'Touchez *$t(main:unmute)*, ou activez *$t(main:predict)* pour la première fois, et le son arrive en douceur.',
        'Si vous coupez le son vous-même, seul ce bouton le rétablit. Aucun réglage ni préréglage ne le fait.',
        'Son coupé, les vumètres et les notchs continuent de fonctionner. La *$t(devices:testTone)* reste audible.',
      ],
      keywords: 'mute muet rétablir silence coupé ouverture',
    },
    gain: {
      title: '$t(main:masterGain)',
      lead: 'Le fader de volume de l’app, de −60 à +12\u00a0dB. À 0\u00a0dB, il n’ajoute ni ne retire rien.',
      points: [
        'Les boutons − et + le déplacent de 1\u00a0dB\u00a0: c’est la façon la plus sûre de monter.',
        'Il descend aussitôt et monte en douceur. Toucher sa course par mégarde ne le fait pas bondir.',
        'Une fois la balance faite, changez le volume ici. Tourner un bouton de l’interface, de la table ou de l’enceinte oblige *$t(main:predict)* à se réadapter.',
      ],
      keywords: 'volume fader plus fort moins niveau curseur master',
    },
    setups: {
      title: 'Réglages rapides et lieux',
      lead: 'Un seul geste règle tout. Les réglages rapides dépendent de la voix et du micro, les lieux de la salle. Le dernier touché s’applique.',
      points: [
        'Ils règlent aussi le *$t(main:masterGain)*\u00a0: regardez ensuite le fader. Ils ne rétablissent jamais le son et ne désactivent jamais *$t(main:predict)*.',
        '*$t(setups:names.maximumSafety)* sert quand le larsen s’emballe. Ce réglage active *$t(main:predict)*, met les notchs au plus fort et n’augmente jamais le volume.',
        'Changez ensuite une commande et l’étiquette indique *$t(setups:modified)*.',
      ],
      keywords: 'sécurité maximale type de salle modifié parole chant main serre-tête cravate',
    },
    clarity: {
      title: '$t(main:clarityChain)',
      lead: 'Quatre étages qui rendent les mots plus faciles à suivre. Un interrupteur de l’écran principal les commande ensemble\u00a0; *$t(chain:title)* règle chacun.',
      points: [
        'Le *$t(chain:deEsser.title)* adoucit les «\u00a0s\u00a0» trop durs. Baissez son seuil pour plus d’effet, et placez sa fréquence sur les sifflantes.',
        'La *$t(chain:clarity.title)* retire le grondement et le bas-médium pâteux. En excès, elle amaigrit la voix.',
        'La *$t(chain:presence.title)* relève la zone où l’on comprend les mots. Elle rapproche aussi du larsen.',
        'Le *$t(chain:leveler.title)* ramène voix fortes et faibles vers sa cible. Il ajoute 6\u00a0dB au plus et se fige pendant les pauses.',
      ],
      keywords:
        'timbre égaliseur eq de-esser présence niveleur compresseur sifflantes intelligibilité',
    },
    limiter: {
      title: '$t(main:limiter)',
      lead: 'Il empêche toute crête, un cri ou un micro qui tombe, de dépasser le plafond. Laissez-le activé.',
      points: [
        'Réglez le plafond dans *$t(chain:title)*.',
        'S’il travaille sans arrêt, la voix est écrasée. Baissez le *$t(main:masterGain)*.',
      ],
      caution:
        'Il plafonne le signal, pas le niveau sonore dans la salle. Celui-ci dépend de l’ampli et des enceintes, qui peuvent toujours abîmer l’audition.',
      keywords: 'plafond crête audition protection fort',
    },
    notchSettings: {
      title: 'Régler les notchs',
      lead: 'Ces commandes sont dans *$t(chain:title)*. Les réglages rapides choisissent déjà de bonnes valeurs.',
      points: [
        '*$t(chain:notches.maxCount)*\u00a0: combien de notchs agissent à la fois, jusqu’à 24. Quand tous sont pris, le moins profond et le plus ancien cède sa place.',
        '*$t(chain:notches.maxDepth)*\u00a0: jusqu’où chacun peut couper. Plus profond, il arrête des larsens plus forts, mais change davantage le timbre.',
        '*$t(chain:notches.sensitivity)*\u00a0: à quel point un sifflement est pris tôt. Baissez-la si les notes tenues d’un instrument déclenchent des notchs.',
      ],
      keywords: 'sensibilité nombre profondeur max filtres',
    },
    presets: {
      title: '$t(presets:title)',
      lead: 'Gardez vos propres réglages pour chaque salle ou personne, jusqu’à 100.',
      points: [
        'Réglez le son, ouvrez *$t(presets:title)* et touchez *$t(presets:newFromCurrent)*.',
        'Un préréglage contient les commandes, *$t(main:masterGain)* compris. Il ne contient ni les appareils, ni ce que *$t(main:predict)* a appris.',
        '*$t(settings:reset.action)*, dans *$t(settings:title)*, conserve vos préréglages.',
      ],
      keywords:
        'preset enregistrer mémoire rappeler renommer dupliquer supprimer réinitialiser langue',
    },
    wiring: {
      title: 'Brancher une enceinte amplifiée',
      lead: 'Tout le son du micro doit passer par l’app. Il vous faut une interface audio USB «\u00a0class compliant\u00a0», c’est-à-dire sans pilote.',
      points: [
        'Baissez l’enceinte à fond.',
        'Branchez le micro sur l’entrée 1 de l’interface.',
        'Reliez la sortie de l’interface à l’entrée ligne de l’enceinte. Gauche et droite portent le même son.',
        'Reliez l’interface à cet appareil en USB.',
        'Désactivez Direct Monitor. S’il y a plutôt un bouton de mixage, tournez-le à fond vers Playback ou USB.',
      ],
      caution:
        'Direct Monitor envoie le micro droit à l’enceinte, sans passer par l’app. Rien ici ne peut alors arrêter le larsen, pas même *$t(main:mute)*.',
      keywords: 'câblage connecter câble usb interface carte son direct monitor xlr active',
    },
    mixer: {
      title: 'Passer par une table de mixage',
      lead: 'Placez l’app entre le micro et sa tranche sur la table.',
      points: [
        'Baissez le fader de cette tranche. Déplacez le câble du micro de la table vers l’entrée 1 de l’interface.',
        'Reliez la sortie de l’interface à l’entrée ligne de la tranche, 48\u00a0V coupé sur celle-ci.',
        'Reliez l’interface à cet appareil en USB, et désactivez Direct Monitor.',
        'Désactivez le gate, le compresseur et les effets de la tranche. Ils modifient sans cesse le son que *$t(main:predict)* cherche à apprendre.',
        'Réglez le fader de la tranche, puis n’y touchez plus. Changez le volume avec le *$t(main:masterGain)*.',
      ],
      caution:
        'Le micro ne doit avoir aucun autre chemin vers les enceintes ou les retours. Les autres micros de la table ne sont pas protégés.',
      keywords: 'console tranche voie insert aux câblage brancher',
    },
    devices: {
      title: '$t(main:audioDevices)',
      lead: 'Choisissez d’où vient le son et où il va. Prenez la même interface pour les deux.',
      points: [
        'Le canal d’entrée est la prise où le micro est branché. L’app traite un seul canal à la fois.',
        'La *$t(devices:testTone)* émet un bip d’une seconde, même son coupé. Baissez d’abord l’enceinte.',
        'Sur certains appareils, le système choisit la sortie. C’est en général la dernière branchée.',
        'Changer d’appareil relance l’analyse\u00a0: faites-le avant l’événement.',
      ],
      keywords: 'entrée sortie canal signal de test actualiser interface usb périphérique',
    },
    placement: {
      title: 'Placer les enceintes et les micros',
      lead: 'Un bon placement, c’est du gain gratuit, qui s’ajoute à celui de l’app.',
      points: [
        'Placez les enceintes plus près du public que le micro, et tournées à l’opposé de celui-ci.',
        'Gardez le micro à une largeur de main de la bouche. Diviser cette distance par deux fait gagner environ 6\u00a0dB.',
        'Tournez le dos d’un micro directionnel vers l’enceinte la plus proche, et n’entourez jamais sa grille de la main.',
        'Un micro sur pied peut monter plus fort qu’un micro qui se promène.',
      ],
      keywords: 'position distance retour scène pupitre haut-parleur',
    },
    phone: {
      title: 'Préparer le téléphone',
      lead: 'Pendant tout l’événement, cet appareil fait partie de la sono.',
      points: [
        'Activez Ne pas déranger et coupez les alarmes. Le mode Avion est encore plus sûr\u00a0: l’app n’a pas besoin de réseau.',
        'Laissez-le en charge, par un hub ou un adaptateur USB alimenté, et désactivez l’économie d’énergie.',
        'Vous pouvez verrouiller l’écran\u00a0: l’app du téléphone continue. Ne la fermez pas.',
        'Dans un navigateur, gardez l’onglet ouvert et empêchez la mise en veille.',
      ],
      keywords:
        'ne pas déranger charge batterie écran éteint verrouiller notifications mode avion arrière-plan',
    },
    bluetooth: {
      title: 'Évitez le Bluetooth',
      lead: 'Les enceintes et casques Bluetooth ne conviennent pas au direct. Prenez un câble.',
      points: [
        'Ils retardent la voix d’un dixième de seconde ou plus. Cela s’entend comme un écho et gêne pour parler.',
        'Ce retard varie, et *$t(main:predict)* perd sans cesse ce qu’il a appris.',
        'Un micro HF classique convient. Branchez son récepteur sur l’interface.',
      ],
      keywords: 'sans fil airpods airplay casque enceinte hf',
    },
  },
}
