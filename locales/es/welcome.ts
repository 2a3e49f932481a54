export default {
  progress: 'Paso {{step}} de {{total}}',
  language: {
    label: 'Bienvenida',
    title: 'Más voz, sin acoples.',
    lead: 'Esta app evita que su equipo de sonido se acople. Prepararla lleva dos minutos. Primero, elija su idioma.',
  },
  feedback: {
    label: 'El acople',
    title: 'Un acople es sonido dando vueltas.',
    lead: 'El micrófono capta el altavoz, y el altavoz lo repite. Cada vuelta suena más fuerte, hasta que pita.',
    remedy:
      '*Predict* aprende su sala y quita el sonido que vuelve, para que la voz pueda sonar más fuerte. Si un tono aún pita, un *notch* estrecho baja solo ese tono.',
  },
  microphone: {
    label: 'Micrófono',
    title: 'La app necesita oír el micrófono.',
    lead: 'La voz pasa por esta app de camino al altavoz. Una interfaz USB también necesita este permiso.',
    notRecorded: {
      title: 'No se graba nada',
      text: 'El sonido solo está de paso.',
    },
    notSent: {
      title: 'No se envía nada',
      text: 'Todo ocurre en este dispositivo.',
    },
    muted: {
      title: 'Siempre se abre en silencio',
      text: 'No suena hasta que usted lo pida.',
    },
    granted: 'El micrófono está permitido',
    skip: 'Ahora no',
  },
  connect: {
    label: 'Conexión',
    title: 'Conecte su interfaz.',
    lead: 'Baje antes el altavoz y apague Direct Monitor en la interfaz.',
    waiting: 'Esperando una interfaz USB…',
    appears: 'Su nombre aparecerá aquí.',
    speak: 'Hable: el medidor debe moverse.',
    finish: 'Terminar',
    builtIn: 'Usar micrófono integrado',
    practice: 'Probar la Sala de práctica',
    practiceNote: 'Una sala y una voz simuladas. No hace falta micrófono.',
    otherDevices: 'Elegir otros dispositivos',
    warning: {
      title: 'Baje primero el volumen',
      text: 'El altavoz de este dispositivo está junto a su micrófono y puede pitar muy fuerte. Empiece bajo y lejos del oído, o use auriculares con cable. El micrófono integrado sirve para probar la app, no para un evento en vivo.',
      confirm: 'Entendido',
    },
  },
  hint: {
    setup: 'Elija un ajuste rápido o un recinto.',
    lower: 'Baje el fader hasta unos {{db}}.',
    predict: 'Active Predict. El sonido entra poco a poco.',
    talk: 'Hable 30 segundos al micrófono.',
    gain: 'Ahora suba la ganancia, despacio.',
    dismiss: 'Ocultar estos consejos',
  },
}
