export default {
  title: 'Detalle de la cadena',
  description: 'En el orden de la señal. Los cambios se oyen al instante.',
  saveAsPreset: 'Guardar como preset',
  control: '{{stage}}: {{control}}',
  predict: {
    title: '$t(main:predict)',
    description:
      'Aprende la sala y cancela el acople antes de que crezca. Elija Rápida si el micrófono se mueve.',
    speed: 'Velocidad de adaptación',
    slow: 'Lenta',
    normal: 'Normal',
    fast: 'Rápida',
  },
  notches: {
    title: 'Filtros notch',
    description: 'La red de seguridad: un corte estrecho en cada frecuencia que se acopla.',
    maxCount: 'Cantidad máx.',
    maxDepth: 'Profundidad máx.',
    sensitivity: 'Sensibilidad',
    low: 'Baja',
    med: 'Media',
    high: 'Alta',
  },
  deEsser: {
    title: 'De-esser',
    description: 'Suaviza las «s» fuertes que superan el umbral.',
    threshold: 'Umbral',
    frequency: 'Frecuencia',
  },
  clarity: {
    title: 'Claridad',
    description: 'Quita el retumbe y limpia los medios graves.',
    amount: 'Intensidad',
  },
  presence: {
    title: 'Presencia',
    description: 'Realza de 3 a 5\u00a0kHz, donde se entienden las palabras.',
    gain: 'Ganancia',
  },
  leveler: {
    title: 'Nivelador',
    description: 'Iguala las voces fuertes y suaves. Añade 6\u00a0dB como máximo.',
    target: 'Objetivo',
  },
  limiter: {
    title: '$t(main:limiter)',
    description: 'Ningún pico supera el techo. Limita la señal, no el volumen en la sala.',
    ceiling: 'Techo',
  },
}
