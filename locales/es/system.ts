export default {
  microphonePrompt:
    'La aplicación escucha el micrófono para eliminar el acople antes de que llegue a los altavoces. No se graba ni se envía nada.',
  notification: {
    channel: 'Audio en directo',
    live: 'El micrófono está abierto',
    muted: 'La salida está silenciada',
    paused: 'El audio está en pausa. Toque para ver por qué.',
    mute: 'Silenciar',
    stop: 'Detener',
  },
}
