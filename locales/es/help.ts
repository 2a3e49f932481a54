export default {
  title: 'Ayuda',
  related: 'Vea también',
  search: {
    label: 'Buscar en la ayuda',
    placeholder: 'Buscar: eco, acople…',
    clear: 'Borrar la búsqueda',
    found_one: '{{count}} resultado',
    found_other: '{{count}} resultados',
    nothing: 'Sin resultados para «{{query}}»',
    tryAgain: 'Pruebe otra palabra, o elija abajo lo que oye.',
  },
  replay: {
    title: 'Repetir la bienvenida',
    note: 'El sonido no se interrumpe.',
  },
  groups: {
    start: 'Para empezar',
    trouble: 'Si algo falla',
    reading: 'Leer la pantalla',
    controls: 'Los controles',
    room: 'Las conexiones y la sala',
  },
  drawing: {
    microphone: 'Micro',
    app: 'Esta app',
    speaker: 'Altavoz',
    interface: 'Interfaz',
    mixer: 'Mezcladora',
    audience: 'Público',
    feedback: 'Acople',
    voice: 'Voz',
    noShortcut: 'Sin camino directo',
    low: 'Grave',
    high: 'Agudo',
    loop: 'El sonido del altavoz vuelve al micrófono. La app lo detiene y deja pasar la voz.',
    direct:
      'El micrófono entra en la interfaz, que se une a este dispositivo por USB y alimenta el altavoz.',
    throughMixer:
      'Micrófono, interfaz, mezcladora y altavoz en fila, con este dispositivo en el USB de la interfaz. Ningún cable va directo del micrófono a la mezcladora.',
    placement:
      'Una sala vista desde arriba. Los altavoces están por delante del micrófono, de cara al público.',
    notches:
      'Dos barras cuelgan de la línea de 0\u00a0dB: una corta en los graves y otra más larga en los agudos.',
  },
  topics: {
    soundCheck: {
      title: 'Prueba de sonido en cinco minutos',
      lead: 'Hágala antes de que llegue la gente, con el micrófono donde se va a usar.',
      points: [
        'Baje el altavoz y conecte todo. Hable y compruebe que el medidor de *$t(main:input)* se mueve.',
        'Elija un ajuste rápido o un recinto y baje la *$t(main:masterGain)* a unos −20\u00a0dB.',
        'Active *$t(main:predict)*. Suba el altavoz hasta oír la voz con claridad, sin pitidos.',
        'Hable 30 segundos, hasta que el estado diga algo como *$t(main:status.cancelling, {"db":12})*.',
        'Siga hablando y suba despacio la *$t(main:masterGain)*, 1 o 2\u00a0dB cada vez. Pare cuando sea suficiente.',
        'Si las palabras resuenan, o si lee *$t(main:status.holdingBack, {"db":3})*, baje 3\u00a0dB y quédese ahí.',
      ],
      caution:
        'Después deje *$t(main:predict)* activado y la app abierta. De lo contrario, el aprendizaje empieza de nuevo.',
      keywords: 'empezar comenzar primera vez configurar ensayo',
    },
    feedback: {
      title: 'Qué es el acople',
      lead: 'El micrófono capta el altavoz, y el altavoz lo repite. Cuando cada vuelta suena más fuerte que la anterior, resuena y luego pita.',
      points: [
        '*$t(main:predict)* aprende cómo viaja el sonido del altavoz al micrófono, y lo resta. La voz conserva su timbre.',
        'Los filtros notch son la red de seguridad. Si un tono aún pita, un filtro estrecho baja solo ese tono.',
        'Una protección vigila siempre. Si un acople supera a ambos, baja la ganancia hasta que la sala se estabiliza.',
      ],
      caution: 'Toda sala tiene un límite. La app lo eleva, pero no lo elimina.',
      keywords: 'feedback realimentación retroalimentación pitido chillido bucle cómo funciona',
    },
    practice: {
      title: 'La Sala de práctica',
      lead: 'Una voz grabada en una sala simulada, con el procesamiento real. No necesita micrófono ni toca sus ajustes reales.',
      points: [
        'Abra *$t(main:audioDevices)* y elija la Sala de práctica como entrada.',
        'Toque *$t(main:unmute)* y suba la *$t(main:masterGain)* hasta que pite. Vea cómo lo atrapan los filtros notch.',
        'Baje la ganancia, active *$t(main:predict)* y espere a leer algo como *$t(main:status.cancelling, {"db":12})*.',
        'Vuelva a subir la ganancia. Ahora llega más lejos antes de pitar.',
      ],
      keywords: 'demo probar simulación prueba ensayar',
    },
    noSound: {
      title: 'No hay sonido',
      lead: 'Siga el sonido desde el micrófono hasta el altavoz.',
      points: [
        'La app siempre se abre en silencio. Toque *$t(main:unmute)* y atienda cualquier aviso de la pantalla principal.',
        'Hable. Si el medidor de *$t(main:input)* no se mueve, revise el interruptor, la pila y el cable del micrófono, la ganancia de la interfaz y los 48\u00a0V si el micrófono los necesita.',
        'En *$t(main:audioDevices)*, compruebe que la entrada y su canal son los del micrófono.',
        'Si el medidor de *$t(main:output)* no se mueve, suba despacio la *$t(main:masterGain)*.',
        'Si se mueven los dos, toque *$t(devices:testTone)* en *$t(main:audioDevices)*. Si no suena, revise el volumen de salida de la interfaz, el cable o el altavoz.',
      ],
      keywords: 'silencio mudo nada no se oye escucha silenciado',
    },
    stillRings: {
      title: 'Sigue pitando',
      lead: 'Si está pitando ahora, toque *$t(main:mute)* o *$t(setups:names.maximumSafety)*. Después siga esta lista.',
      points: [
        'Baje la *$t(main:masterGain)* entre 3 y 6\u00a0dB.',
        'Compruebe que *$t(main:predict)* está activado y ha terminado de aprender. Hasta entonces protege menos.',
        'Apague Direct Monitor en la interfaz. El sonido que no pasa por la app no se puede cancelar.',
        'Silencie los demás micrófonos abiertos. La app solo protege el que pasa por ella.',
        'Acerque el micrófono a la boca y aléjelo del altavoz.',
        'Si el micrófono se mueve, elija *$t(setups:names.handheld)* y cuente con menos ganancia que en un pie.',
      ],
      keywords: 'acople feedback pitido chillido resuena emergencia fuerte',
    },
    hollow: {
      title: 'Suena hueco u ondula',
      lead: 'Suele indicar que la ganancia está cerca del límite de la sala.',
      points: [
        'Baje la *$t(main:masterGain)* 3\u00a0dB. Queda menos resonancia y los filtros notch pueden soltarse.',
        'Muchos filtros notch profundos adelgazan la voz. Baje la ganancia y toque *$t(main:notches.clear)*.',
        'Apague Direct Monitor. La voz directa y la procesada, juntas, suenan a tubo.',
        'Una ondulación lenta en las notas largas viene del leve desplazamiento de frecuencia de *$t(main:predict)*. Disminuye al bajar la ganancia. Para música, elija *$t(setups:names.singing)*.',
      ],
      keywords: 'metálico delgado lata tubo fase robot raro timbre canto',
    },
    echo: {
      title: 'Hay eco o retardo',
      lead: 'El sonido tarda un instante en entrar y salir del dispositivo. Con una interfaz por cable no suele notarse.',
      points: [
        'Si oye la voz dos veces, tiene un segundo camino. Apague Direct Monitor y quite de la mezcla el canal directo del micrófono.',
        'No use Bluetooth ni AirPlay entre el micrófono y el altavoz.',
        'Use la misma interfaz USB para la entrada y la salida.',
        'Los navegadores y algunos teléfonos Android añaden más retardo. Cierre otras apps o pruebe otro dispositivo.',
      ],
      keywords: 'latencia retraso demora doble',
    },
    stuckLearning: {
      title: 'Nunca termina de aprender',
      lead: '*$t(main:predict)* necesita al menos 15 segundos de voz que salga por el altavoz. El silencio no cuenta.',
      points: [
        'Compruebe que la app no está silenciada y que la voz se oye por el altavoz.',
        'Mire el medidor de *$t(main:input)* mientras habla. Si apenas se mueve, suba la ganancia de la interfaz.',
        'Hable con frases normales durante 30 segundos. El habla le enseña más que una nota larga.',
        'Mantenga quieto el micrófono y pare la música.',
      ],
      keywords: 'atascado aprendiendo la sala espera',
    },
    sampleRate: {
      title: '«$t(main:status.needsRate)»',
      lead: 'La app trabaja a 48000\u00a0Hz, y su dispositivo va a otra frecuencia.',
      points: [
        'Baje primero la *$t(main:masterGain)*.',
        'Abra *$t(main:audioDevices)* y elija 48000\u00a0Hz.',
        'Si no cambia, ponga 48\u00a0kHz en la propia interfaz o en la app del fabricante. Cierre otras apps de audio y vuelva a conectarla.',
      ],
      caution:
        'Hasta entonces no actúan *$t(main:predict)*, los filtros notch ni la *$t(main:clarityChain)*. *$t(main:mute)*, la *$t(main:masterGain)*, la protección y el *$t(main:limiter)* siguen funcionando.',
      keywords: 'frecuencia de muestreo 48\u00a0kHz 44100 44,1',
    },
    permission: {
      title: 'El micrófono no está permitido',
      lead: 'La app necesita acceso al micrófono para cualquier entrada, incluso una interfaz USB. No graba ni envía nada.',
      points: [
        '*iPhone y iPad:* en Ajustes, abra Privacidad y seguridad, luego Micrófono, y active esta app.',
        '*Android:* en Ajustes, abra Aplicaciones, esta app, Permisos, Micrófono. Permítalo mientras se usa la app: «solo esta vez» caduca.',
        '*Navegador:* pulse el icono junto a la dirección web y permita el micrófono. Los ajustes de privacidad del equipo también deben permitírselo al navegador.',
        'En un dispositivo escolar, de trabajo o con control parental, solo quien lo administra puede quitar el bloqueo.',
        'Después vuelva a la app. El aviso desaparece solo.',
      ],
      keywords: 'permiso acceso denegado bloqueado privacidad ajustes grabación',
    },
    deviceLost: {
      title: 'Se desconectó la interfaz',
      lead: 'La app detiene el sonido y le espera, para que el altavoz del teléfono no empiece a pitar.',
      points: [
        'Vuelva a conectar la interfaz, con firmeza en ambos extremos.',
        'Toque *$t(devices:resume)* en el aviso. O pase desde ahí a los dispositivos integrados, con el volumen bajo.',
        'Hable 30 segundos, por si *$t(main:predict)* tiene que aprender la sala de nuevo.',
        'Si se repite, pruebe otro cable o un hub USB con alimentación.',
      ],
      keywords: 'desenchufada dispositivo perdido cable usb',
    },
    interrupted: {
      title: 'Una llamada pausó el sonido',
      lead: 'Las llamadas, las alarmas y otras apps de audio pueden quitarle el sonido a esta app.',
      points: [
        'Cuando terminan, el sonido vuelve solo, poco a poco.',
        'Si no vuelve, abra la app y toque *$t(devices:resume)*.',
        'Si después el medidor de *$t(main:input)* no se mueve, cierre cualquier otra app que use el micrófono.',
      ],
      keywords: 'interrupción alarma siri asistente pausa reanudar',
    },
    learning: {
      title: '«$t(main:status.learning)»',
      lead: '*$t(main:predict)* está averiguando cómo vuelve el sonido del altavoz al micrófono.',
      points: [
        'Aprende de la propia voz, sin ruidos de prueba. Suelen bastar unos 30 segundos hablando.',
        'Mantenga una ganancia moderada hasta que cambie el estado.',
        'Empieza de nuevo si desactiva *$t(main:predict)*, o si cambia el dispositivo o la frecuencia de muestreo. Al cambiar de ajuste o de preset no pierde nada.',
      ],
      keywords: 'estado predict aprendizaje esperar',
    },
    cancelling: {
      title: '«$t(main:status.cancelling, {"db":"X"})»',
      lead: 'El número indica cuánto reduce *$t(main:predict)* el sonido que vuelve al micrófono. Se estima a partir del sonido real.',
      points: [
        'Baja cuando se mueven el micrófono o las personas, y se recupera al seguir hablando.',
        'Un número bajo es normal si vuelve poco sonido. Con auriculares marca cerca de 0.',
      ],
      caution:
        'No es margen de sobra. Que marque 20\u00a0dB no significa que pueda subir 20\u00a0dB. Suba despacio, y escuche.',
      keywords: 'estado número db margen headroom cancelación predict',
    },
    holdingBack: {
      title: '«$t(main:status.holdingBack, {"db":"X"})»',
      lead: 'La app mantiene la ganancia esa cantidad por debajo del fader, para que la sala no pite.',
      points: [
        'Ocurre cuando empieza un acople, y un rato después de activar el sonido, desactivar *$t(main:predict)* o borrar los filtros notch.',
        'La ganancia vuelve sola, tan rápido como sea estable. Subir el fader no la acelera.',
        'Si el número no se va, está pidiendo más de lo que da la sala. Baje la *$t(main:masterGain)* más o menos esa cantidad.',
        'Tras *$t(setups:names.maximumSafety)*, puede retener hasta que vuelva a mover el fader.',
      ],
      keywords: 'estado protección más bajo volumen bajó',
    },
    notches: {
      title: 'Leer la gráfica de filtros notch',
      lead: 'Cada barra es un tono que pitó y se ha bajado. Una gráfica vacía es buena señal.',
      points: [
        'De izquierda a derecha va de grave a agudo. Cuanto más larga la barra, más profundo el corte. Toque una barra para ver sus datos.',
        'Un notch empieza en −3\u00a0dB y se ahonda mientras dura el pitido. Tras un minuto sin pitar, se suelta despacio.',
        '↓ marca un notch que acaba de cortar, y ↑ uno que se está soltando.',
        'Unas pocas barras cortas son normales. Muchas largas indican demasiada ganancia, o un micrófono muy cerca de un altavoz.',
        '*$t(main:notches.clear)* los quita todos, útil después de mover un micrófono. Por seguridad, la ganancia baja un momento.',
      ],
      keywords: 'notches activos barras frecuencia profundidad borrar',
    },
    meters: {
      title: 'Leer los medidores',
      lead: '*$t(main:input)* es lo que envía el micrófono. *$t(main:output)* es lo que la app envía al altavoz.',
      points: [
        'Ajuste la ganancia de la interfaz para que una voz fuerte llegue a unos −12 en *$t(main:input)*.',
        '*$t(main:meters.clip)* en la entrada indica una distorsión que la app no puede arreglar. Baje la ganancia de la interfaz.',
        'El medidor del *$t(main:limiter)* muestra cuánto se bajan los picos. Debería estar vacío casi siempre.',
        '*$t(main:input)* se mueve aunque la app esté silenciada, así que puede probar un micrófono sin que suene.',
      ],
      keywords: 'nivel entrada salida saturación pico distorsión vúmetro dbfs',
    },
    predict: {
      title: '$t(main:predict)',
      lead: 'El cancelador de acoples principal. Está verde cuando está activado, y siempre está desactivado al abrir la app.',
      points: [
        'Aprende el camino del altavoz al micrófono y resta lo que vuelve. Sigue aprendiendo cuando la sala cambia.',
        'Solo mientras hay realimentación, o comprueba si la hay, desplaza la voz hasta 3,2\u00a0Hz y recorta por encima de 17\u00a0kHz. Al hablar apenas se nota; una nota larga cantada puede ondular un poco.',
        '*$t(chain:predict.speed)* está en *$t(chain:title)*: *$t(chain:predict.fast)* para un micrófono que se mueve, *$t(chain:predict.slow)* para uno fijo.',
        'Al desactivarlo, primero baja la ganancia. Al reactivarlo, vuelve a aprender.',
        'Desactivado sigue escuchando, para que la protección conozca la sala, pero no cancela ni desplaza nada.',
      ],
      keywords: 'cancelador antiacople cancelación desplazamiento tono velocidad adaptación verde',
    },
    mute: {
      title: '$t(main:mute)',
      lead: 'La app siempre se abre en silencio, porque la ganancia guardada puede ser excesiva hasta que *$t(main:predict)* aprenda la sala.',
      points: [
        'Toque *$t(main:unmute)*, o active *$t(main:predict)* por primera vez, y el sonido entra poco a poco.',
        'Si la silencia usted, solo ese botón devuelve el sonido. Ningún ajuste ni preset lo hace.',
        'En silencio, los medidores y los filtros notch siguen funcionando. El *$t(devices:testTone)* se oye igualmente.',
      ],
      keywords: 'mute activar sonido silencio silenciado al abrir',
    },
    gain: {
      title: '$t(main:masterGain)',
      lead: 'El fader de volumen de la app, de −60 a +12\u00a0dB. En 0\u00a0dB no añade ni quita nada.',
      points: [
        'Los botones − y + lo mueven 1\u00a0dB: es la forma más segura de subir.',
        'Baja al instante y sube con suavidad. Un toque accidental en su recorrido no lo hace saltar hacia arriba.',
        'Hecha la prueba de sonido, cambie el volumen aquí. Girar un control de la interfaz, la mezcladora o el altavoz obliga a *$t(main:predict)* a readaptarse.',
      ],
      keywords: 'volumen fader más fuerte bajo nivel master',
    },
    setups: {
      title: 'Ajustes rápidos y recintos',
      lead: 'Un toque ajusta todos los controles. Los ajustes rápidos van según la voz y el micrófono; los recintos, según la sala. Vale el último que toque.',
      points: [
        'También fijan la *$t(main:masterGain)*, así que mire después el fader. Nunca activan el sonido ni desactivan *$t(main:predict)*.',
        '*$t(setups:names.maximumSafety)* es para un acople descontrolado. Activa *$t(main:predict)*, pone los filtros notch al máximo y nunca sube el volumen.',
        'Si después cambia un control, la etiqueta dice *$t(setups:modified)*.',
      ],
      keywords:
        'seguridad máxima tipo de sala modificado discurso sermón canto mano diadema solapa',
    },
    clarity: {
      title: '$t(main:clarityChain)',
      lead: 'Cuatro etapas que hacen las palabras más fáciles de seguir. Un interruptor de la pantalla principal las apaga y enciende; *$t(chain:title)* ajusta cada una.',
      points: [
        'El *$t(chain:deEsser.title)* suaviza las «s» fuertes. Baje su umbral para más efecto, y lleve su frecuencia adonde esté el siseo.',
        'La *$t(chain:clarity.title)* quita el retumbe y los graves turbios. En exceso adelgaza la voz.',
        'La *$t(chain:presence.title)* realza la zona donde se entienden las palabras. También acerca el acople.',
        'El *$t(chain:leveler.title)* lleva las voces fuertes y débiles hacia su objetivo. Añade 6\u00a0dB como mucho y no se mueve en las pausas.',
      ],
      keywords: 'timbre ecualizador eq de-esser presencia nivelador compresor sibilancia',
    },
    limiter: {
      title: '$t(main:limiter)',
      lead: 'Impide que un pico, como un grito o un micrófono que se cae, pase del techo. Déjelo activado.',
      points: [
        'Ajuste el techo en *$t(chain:title)*.',
        'Si actúa todo el tiempo, la voz suena aplastada. Baje la *$t(main:masterGain)*.',
      ],
      caution:
        'Limita la señal, no el volumen en la sala. Este depende del amplificador y los altavoces, que aún pueden dañar el oído.',
      keywords: 'techo pico audición oído protección fuerte',
    },
    notchSettings: {
      title: 'Ajustar los filtros notch',
      lead: 'Estos controles están en *$t(chain:title)*. Los ajustes rápidos ya eligen buenos valores.',
      points: [
        '*$t(chain:notches.maxCount)*: cuántos filtros actúan a la vez, hasta 24. Si están todos ocupados, cede el menos profundo y más antiguo.',
        '*$t(chain:notches.maxDepth)*: cuánto puede cortar cada uno. Más profundo frena acoples más fuertes, y cambia más el timbre.',
        '*$t(chain:notches.sensitivity)*: qué tan pronto se atrapa un pitido. Bájela si las notas largas de un instrumento activan filtros.',
      ],
      keywords: 'sensibilidad cantidad profundidad máxima',
    },
    presets: {
      title: '$t(presets:title)',
      lead: 'Guarde sus propios ajustes para cada sala o persona, hasta 100.',
      points: [
        'Ajuste el sonido, abra *$t(presets:title)* y toque *$t(presets:newFromCurrent)*.',
        'Un preset guarda los controles, incluida la *$t(main:masterGain)*. No guarda los dispositivos ni lo que *$t(main:predict)* ha aprendido.',
        '*$t(settings:reset.action)*, en *$t(settings:title)*, conserva sus presets.',
      ],
      keywords: 'guardar memoria preajuste renombrar duplicar eliminar restablecer idioma',
    },
    wiring: {
      title: 'Conectar a un altavoz amplificado',
      lead: 'Todo el sonido del micrófono debe pasar por la app. Necesita una interfaz de audio USB «class compliant», es decir, que funcione sin controlador.',
      points: [
        'Baje del todo el altavoz.',
        'Conecte el micrófono a la entrada 1 de la interfaz.',
        'Conecte la salida de la interfaz a la entrada de línea del altavoz. Izquierda y derecha llevan el mismo sonido.',
        'Conecte la interfaz a este dispositivo por USB.',
        'Apague Direct Monitor. Si en su lugar hay un control de mezcla, gírelo del todo hacia Playback o USB.',
      ],
      caution:
        'Direct Monitor envía el micrófono directo al altavoz, sin pasar por la app. Nada de aquí puede frenar ese acople, ni siquiera *$t(main:mute)*.',
      keywords: 'cableado conexión cable usb interfaz direct monitor xlr activo bocina parlante',
    },
    mixer: {
      title: 'Conectar a través de una mezcladora',
      lead: 'Ponga la app entre el micrófono y su canal de la mezcladora.',
      points: [
        'Baje el fader de ese canal. Pase el cable del micrófono de la mezcladora a la entrada 1 de la interfaz.',
        'Conecte la salida de la interfaz a la entrada de línea de ese canal, con sus 48\u00a0V apagados.',
        'Conecte la interfaz a este dispositivo por USB, y apague Direct Monitor.',
        'Apague la puerta, el compresor y los efectos del canal. Cambian sin parar el sonido que *$t(main:predict)* intenta aprender.',
        'Ajuste el fader del canal y no lo toque más. Cambie el volumen con la *$t(main:masterGain)*.',
      ],
      caution:
        'El micrófono no debe tener otro camino a los altavoces ni a los monitores. Los demás micrófonos de la mezcladora no quedan protegidos.',
      keywords: 'mesa de mezclas consola canal inserto auxiliar cableado',
    },
    devices: {
      title: '$t(main:audioDevices)',
      lead: 'Elija de dónde viene el sonido y adónde va. Use la misma interfaz para ambos.',
      points: [
        'El canal de entrada es el conector donde está el micrófono. La app procesa un solo canal a la vez.',
        '*$t(devices:testTone)* emite un tono de un segundo, incluso en silencio. Baje antes el altavoz.',
        'En algunos dispositivos, el sistema elige la salida. Suele ser lo último que conectó.',
        'Cambiar de dispositivo reinicia el aprendizaje, así que hágalo antes del evento.',
      ],
      keywords: 'entrada salida canal tono de prueba actualizar interfaz usb',
    },
    placement: {
      title: 'Colocar altavoces y micrófonos',
      lead: 'Una buena colocación es ganancia gratis, y se suma a la de la app.',
      points: [
        'Ponga los altavoces más cerca del público que el micrófono, y de espaldas a este.',
        'Mantenga el micrófono a cuatro dedos de la boca. Reducir esa distancia a la mitad da unos 6\u00a0dB.',
        'Apunte la parte trasera de un micrófono direccional al altavoz más cercano, y nunca tape su rejilla con la mano.',
        'Un micrófono en un pie admite más volumen que uno que se pasea.',
      ],
      keywords: 'posición ubicación distancia monitor escenario atril púlpito bocina parlante',
    },
    phone: {
      title: 'Preparar el teléfono',
      lead: 'Mientras dure el evento, este dispositivo forma parte del equipo de sonido.',
      points: [
        'Active No molestar y apague las alarmas. El modo avión es aún más seguro: la app no necesita red.',
        'Manténgalo cargando, con un hub o adaptador USB con alimentación, y desactive el ahorro de batería.',
        'Puede bloquear la pantalla: la app del teléfono sigue funcionando. No la cierre.',
        'En un navegador, deje la pestaña abierta y evite que el dispositivo se suspenda.',
      ],
      keywords:
        'no molestar cargar batería pantalla apagada bloquear notificaciones modo avión celular móvil',
    },
    bluetooth: {
      title: 'Evite el Bluetooth',
      lead: 'Los altavoces y auriculares Bluetooth no sirven para sonido en vivo. Use un cable.',
      points: [
        'Retrasan la voz una décima de segundo o más. Se oye como un eco y dificulta hablar.',
        'Además, el retardo varía, y *$t(main:predict)* pierde una y otra vez lo aprendido.',
        'Un micrófono inalámbrico normal sí sirve. Conecte su receptor a la interfaz.',
      ],
      keywords: 'inalámbrico airpods airplay auriculares altavoz',
    },
  },
}
