export default {
  problem: {
    notAsked: {
      title: 'Falta o acesso ao microfone',
      message: 'Sem ele, o som não passa. Nada é gravado.',
    },
    refused: {
      title: 'Acesso ao microfone negado',
      message: 'O som não passa até você permitir.',
    },
    expired: {
      title: 'O acesso ao microfone expirou',
      message: 'O som parou. Permita de novo, e não só desta vez.',
    },
    blocked: {
      title: 'Acesso ao microfone desativado',
      message: 'Ative o microfone para este app nas configurações do celular e volte.',
    },
    blockedSite: {
      title: 'O microfone está bloqueado',
      message: 'Toque no ícone ao lado do endereço do site e permita o microfone.',
    },
    restricted: {
      title: 'O microfone está restrito',
      message: 'Uma regra deste aparelho o bloqueia. Fale com quem o administra.',
    },
    restrictedSite: {
      title: 'Este navegador não pode usar o microfone',
      message: 'Libere-o nas configurações de privacidade do sistema e abra esta página por https.',
    },
    noMicrophone: {
      title: 'Nenhum microfone encontrado',
      message: 'Conecte um microfone ou uma interface de áudio USB.',
    },
  },
  remedy: {
    ask: 'Permitir microfone',
    openSettings: 'Abrir configurações',
    checkAgain: 'Verificar de novo',
  },
}
