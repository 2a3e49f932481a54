export default {
  title: 'Configurações',
  general: 'Geral',
  legalHint: 'Privacidade, audição, licenças e versão',
  reset: {
    heading: 'Recomeçar',
    hint: 'Volta tudo ao padrão. Seus presets são mantidos.',
    action: 'Redefinir todas as configurações',
    title: 'Redefinir todas as configurações?',
    description:
      'O som é silenciado e o Predict é desligado. Todos os controles, os dispositivos de áudio e o idioma voltam ao padrão. Seus presets são mantidos.',
    confirm: 'Silenciar e redefinir',
    done: 'Configurações redefinidas',
    doneHint: 'O som fica silenciado até você ativá-lo.',
  },
  storage: {
    unsaved: 'Suas configurações não estão sendo salvas',
    unsavedHint: 'O armazenamento está cheio ou bloqueado. O som não é afetado.',
    retry: 'Tentar de novo',
    settings: 'As configurações voltaram ao padrão',
    presets: 'Alguns presets não foram carregados',
    unreadable: 'Não foi possível ler o arquivo salvo. Ele foi mantido, não apagado.',
    newer: 'O arquivo salvo é de uma versão mais nova do app. Ele foi mantido, não apagado.',
    partial:
      'Parte do arquivo salvo estava danificada. O restante foi carregado e uma cópia foi mantida.',
  },
}
