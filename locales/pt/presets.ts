export default {
  title: 'Presets',
  description: 'Guarde um ajuste para cada sala ou orador.',
  yours: 'Seus presets',
  used: '{{used}} de {{max}}',
  empty: 'Salve seu primeiro ajuste a partir da tela principal.',
  emptyHint: 'Acerte o som lá e toque em “$t(presets:newFromCurrent)”.',
  newFromCurrent: 'Novo com o ajuste atual',
  newTitle: 'Novo preset',
  newHint: 'Guarda todos os controles como estão, inclusive o ganho geral.',
  name: 'Nome',
  updated: 'Alterado em {{date}}',
  apply: 'Aplicar',
  active: 'Em uso',
  actionOn: '{{action}}: {{name}}',
  more: 'Mais ações',
  rename: 'Renomear',
  renameTitle: 'Renomear preset',
  duplicate: 'Duplicar',
  overwrite: {
    action: 'Substituir pelo ajuste atual',
    title: 'Substituir este preset?',
    description:
      '“{{name}}” guardará o ajuste atual. Os valores antigos não poderão ser recuperados.',
    confirm: 'Substituir',
  },
  delete: {
    title: 'Excluir este preset?',
    description: '“{{name}}” não poderá ser recuperado. O som não muda.',
  },
  done: {
    saved: 'Salvo: {{name}}',
    deleted: 'Excluído: {{name}}',
  },
  problems: {
    nameEmpty: 'Digite um nome.',
    nameTooLong: 'Use no máximo {{maxLength}} caracteres.',
    nameTaken: 'Você já tem um preset com este nome.',
    limitReached: 'Você chegou ao limite de {{maxPresets}} presets. Exclua um primeiro.',
    missing: 'Este preset foi excluído em outra aba.',
    notSaved:
      'Não foi salvo: o armazenamento está cheio ou bloqueado. Libere espaço e tente de novo.',
  },
}
