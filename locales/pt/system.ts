export default {
  microphonePrompt:
    'O app ouve o microfone para eliminar a microfonia antes que ela chegue às caixas de som. Nada é gravado nem enviado.',
  notification: {
    channel: 'Áudio ao vivo',
    live: 'O microfone está aberto',
    muted: 'A saída está silenciada',
    paused: 'O áudio está pausado. Toque para saber por quê.',
    mute: 'Silenciar',
    stop: 'Parar',
  },
}
