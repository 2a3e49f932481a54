export default {
  title: 'Detalhes da cadeia',
  description: 'Na ordem do sinal. As mudanças são ouvidas na hora.',
  saveAsPreset: 'Salvar como preset',
  control: '{{stage}}: {{control}}',
  predict: {
    title: '$t(main:predict)',
    description:
      'Aprende a sala e cancela a microfonia antes que ela cresça. Escolha Rápida se o microfone se move.',
    speed: 'Velocidade de adaptação',
    slow: 'Lenta',
    normal: 'Normal',
    fast: 'Rápida',
  },
  notches: {
    title: 'Filtros notch',
    description: 'A rede de segurança: um corte estreito em cada frequência que apita.',
    maxCount: 'Quantidade máx.',
    maxDepth: 'Profundidade máx.',
    sensitivity: 'Sensibilidade',
    low: 'Baixa',
    med: 'Média',
    high: 'Alta',
  },
  deEsser: {
    title: 'De-esser',
    description: 'Suaviza os “s” fortes que passam do limiar.',
    threshold: 'Limiar',
    frequency: 'Frequência',
  },
  clarity: {
    title: 'Clareza',
    description: 'Tira o ronco e limpa os médios-graves.',
    amount: 'Intensidade',
  },
  presence: {
    title: 'Presença',
    description: 'Realça de 3 a 5\u00a0kHz, onde se entendem as palavras.',
    gain: 'Ganho',
  },
  leveler: {
    title: 'Nivelador',
    description: 'Equilibra vozes fortes e fracas. Soma no máximo 6\u00a0dB.',
    target: 'Alvo',
  },
  limiter: {
    title: '$t(main:limiter)',
    description: 'Nenhum pico passa do teto. Limita o sinal, não o volume na sala.',
    ceiling: 'Teto',
  },
}
