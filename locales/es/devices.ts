export default {
  refresh: 'Actualizar',
  input: 'Entrada',
  output: 'Salida',
  automatic: 'Automático',
  inUse: 'En uso',
  notConnected: 'Sin conectar',
  channels_one: '{{count}} canal',
  channels_other: '{{count}} canales',
  inputChannel: 'Canal de entrada',
  noInterface:
    'No se encontró ninguna interfaz USB. Conecte una y aparecerá aquí. El micrófono integrado solo sirve para probar la aplicación.',
  fixedOutput: 'Aquí el sistema elige la salida: normalmente, el último dispositivo conectado.',
  testTone: 'Tono de prueba',
  testToneHint:
    '1\u00a0kHz a −20\u00a0dBFS durante un segundo, incluso en silencio. Baje antes el equipo de sonido.',
  rate: {
    title: 'Frecuencia de muestreo',
    required: 'obligatoria',
    converted: 'El sonido se convierte a esta frecuencia. El dispositivo conserva la suya.',
    refused:
      'El dispositivo sigue a {{rate}}. Cambie la frecuencia en el propio dispositivo o use otro.',
  },
  wrongRate: {
    title: 'Funciona a {{rate}}',
    message: 'Predict y los filtros notch están inactivos.',
    fix: 'Usar {{rate}}',
  },
  lost: {
    title: '{{name}} se desconectó',
    message: 'El sonido está en pausa. Vuelva a conectarlo.',
    backTitle: '{{name}} ha vuelto',
    backMessage: 'El sonido sigue en pausa hasta que lo reanude.',
    useBuiltIn: 'Usar el integrado',
    confirmTitle: '¿Usar el micrófono y el altavoz integrados?',
    confirmMessage:
      'El sonido saldrá por el altavoz de este dispositivo, no por el equipo de sonido, y puede acoplarse. Empieza silenciado: baje la ganancia antes de activarlo.',
  },
  resume: 'Reanudar',
  interrupted: {
    title: 'El sonido está en pausa',
    waiting: 'Una llamada u otra aplicación usa el audio.',
    needsResume: 'No volverá por sí solo.',
  },
  stalled: {
    title: 'El dispositivo de audio no responde',
    message: 'Revise el cable y la alimentación.',
  },
  silentInput: {
    title: 'No llega nada de la entrada',
    message: 'Revise el canal y cierre otras aplicaciones que graben.',
  },
  stopped: {
    title: 'El audio está detenido',
    start: 'Iniciar',
  },
  failed: {
    title: 'No se pudo iniciar el audio',
    retry: 'Reintentar',
  },
  practice: {
    name: 'Sala de práctica',
    description:
      'Una voz grabada en una sala simulada. No necesita micrófono y no cambia sus ajustes.',
    title: 'Sala de práctica (simulación)',
    leave: 'Salir',
    step: {
      unmute: 'Toque «$t(main:unmute)» para oír la voz.',
      raise: 'Suba el fader hacia {{ringDb}}, hasta que se acople.',
      predict: 'Eso es un acople. Active Predict.',
      wait: 'Deje a Predict unos 20 segundos.',
      further: 'Ahora suba el fader a {{provenDb}}.',
      heldBack: 'La app retiene la ganancia. Si sigue así, baje el fader.',
      done: '{{pastDb}} por encima del punto de acople. Sin Predict, pitaría.',
    },
  },
}
