export default {
  progress: 'Etapa {{step}} de {{total}}',
  language: {
    label: 'Boas-vindas',
    title: 'Mais voz, sem microfonia.',
    lead: 'Este app evita que o seu sistema de som apite. A configuração leva dois minutos. Primeiro, escolha o idioma.',
  },
  feedback: {
    label: 'Microfonia',
    title: 'Microfonia é som andando em círculos.',
    lead: 'O microfone capta a caixa, e a caixa toca tudo de novo. Cada volta sai mais alta, até apitar.',
    remedy:
      'O *Predict* aprende a sua sala e retira o som que volta, para a voz poder sair mais alta. Se um tom ainda apitar, um *notch* estreito abaixa só esse tom.',
  },
  microphone: {
    label: 'Microfone',
    title: 'O app precisa ouvir o microfone.',
    lead: 'A voz passa por este app a caminho da caixa. Uma interface USB também precisa desta permissão.',
    notRecorded: {
      title: 'Nada é gravado',
      text: 'O som só está de passagem.',
    },
    notSent: {
      title: 'Nada é enviado',
      text: 'Tudo acontece neste aparelho.',
    },
    muted: {
      title: 'Sempre abre silenciado',
      text: 'Só sai som quando você pedir.',
    },
    granted: 'O microfone está permitido',
    skip: 'Agora não',
  },
  connect: {
    label: 'Conexão',
    title: 'Conecte a sua interface.',
    lead: 'Antes, abaixe a caixa e desligue o Direct Monitor na interface.',
    waiting: 'Aguardando uma interface USB…',
    appears: 'O nome dela aparecerá aqui.',
    speak: 'Fale: o medidor deve se mexer.',
    finish: 'Concluir',
    builtIn: 'Usar microfone integrado',
    practice: 'Experimentar a Sala de treino',
    practiceNote: 'Uma sala e uma voz simuladas. Não precisa de microfone.',
    otherDevices: 'Escolher outros dispositivos',
    warning: {
      title: 'Abaixe o volume primeiro',
      text: 'O alto-falante deste aparelho fica ao lado do microfone e pode apitar muito alto. Comece baixo e longe do ouvido, ou use fones com fio. O microfone integrado serve para testar o app, não para um evento ao vivo.',
      confirm: 'Entendi',
    },
  },
  hint: {
    setup: 'Escolha um ajuste rápido ou um local.',
    lower: 'Abaixe o fader para cerca de {{db}}.',
    predict: 'Ligue o Predict. O som entra aos poucos.',
    talk: 'Fale 30 segundos ao microfone.',
    gain: 'Agora suba o ganho, devagar.',
    dismiss: 'Ocultar estas dicas',
  },
}
