export default {
  back: 'Voltar',
  close: 'Fechar',
  cancel: 'Cancelar',
  save: 'Salvar',
  delete: 'Excluir',
  continue: 'Continuar',
  help: 'Ajuda',
  helpOn: 'Ajuda: {{topic}}',
  dismiss: 'Dispensar',
  tabs: {
    label: 'Telas',
    main: 'Principal',
    chain: 'Cadeia',
    presets: 'Presets',
    settings: 'Configurações',
  },
}
