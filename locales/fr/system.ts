export default {
  microphonePrompt:
    'L’application écoute le micro pour supprimer le larsen avant qu’il n’atteigne les enceintes. Rien n’est enregistré ni envoyé.',
  notification: {
    channel: 'Audio en direct',
    live: 'Le micro est ouvert',
    muted: 'Le son est coupé',
    paused: 'L’audio est en pause. Touchez pour savoir pourquoi.',
    mute: 'Couper le son',
    stop: 'Arrêter',
  },
}
