export default {
  refresh: 'Atualizar',
  input: 'Entrada',
  output: 'Saída',
  automatic: 'Automático',
  inUse: 'Em uso',
  notConnected: 'Desconectado',
  channels_one: '{{count}} canal',
  channels_other: '{{count}} canais',
  inputChannel: 'Canal de entrada',
  noInterface:
    'Nenhuma interface USB encontrada. Conecte uma e ela aparecerá aqui. O microfone integrado serve apenas para experimentar o app.',
  fixedOutput: 'Aqui o sistema escolhe a saída: em geral, o último dispositivo conectado.',
  testTone: 'Tom de teste',
  testToneHint:
    '1\u00a0kHz a −20\u00a0dBFS por um segundo, mesmo silenciado. Abaixe antes o sistema de som.',
  rate: {
    title: 'Taxa de amostragem',
    required: 'obrigatória',
    converted: 'O som é convertido para esta taxa. O dispositivo mantém a dele.',
    refused: 'O dispositivo continua em {{rate}}. Mude a taxa no próprio dispositivo ou use outro.',
  },
  wrongRate: {
    title: 'Funcionando a {{rate}}',
    message: 'O Predict e os filtros notch estão inativos.',
    fix: 'Usar {{rate}}',
  },
  lost: {
    title: '{{name}} se desconectou',
    message: 'O som está em pausa. Conecte-o de novo.',
    backTitle: '{{name}} voltou',
    backMessage: 'O som fica em pausa até você retomar.',
    useBuiltIn: 'Usar o integrado',
    confirmTitle: 'Usar o microfone e o alto-falante integrados?',
    confirmMessage:
      'O som sairá pelo alto-falante deste aparelho, não pelo sistema de som, e pode dar microfonia. Ele começa silenciado: abaixe o ganho antes de ativá-lo.',
  },
  resume: 'Retomar',
  interrupted: {
    title: 'O som está em pausa',
    waiting: 'Uma chamada ou outro app está usando o áudio.',
    needsResume: 'Ele não voltará sozinho.',
  },
  stalled: {
    title: 'O dispositivo de áudio parou',
    message: 'Verifique o cabo e a alimentação.',
  },
  silentInput: {
    title: 'Nada está chegando da entrada',
    message: 'Verifique o canal e feche outros apps que gravam.',
  },
  stopped: {
    title: 'O áudio está parado',
    start: 'Iniciar',
  },
  failed: {
    title: 'Não foi possível iniciar o áudio',
    retry: 'Tentar de novo',
  },
  practice: {
    name: 'Sala de treino',
    description:
      'Uma voz gravada em uma sala simulada. Não precisa de microfone e não muda suas configurações.',
    title: 'Sala de treino (simulação)',
    leave: 'Sair',
    step: {
      unmute: 'Toque em “$t(main:unmute)” para ouvir a voz.',
      raise: 'Suba o fader rumo a {{ringDb}}, até dar microfonia.',
      predict: 'Isso é microfonia. Ligue o Predict.',
      wait: 'Dê ao Predict uns 20 segundos.',
      further: 'Agora suba o fader para {{provenDb}}.',
      heldBack: 'O app está segurando o ganho. Se continuar, abaixe o fader.',
      done: '{{pastDb}} acima do ponto de microfonia. Sem o Predict, apitaria.',
    },
  },
}
