export default {
  title: 'Informações legais',
  version: 'Versão {{version}}',
  privacy: {
    title: 'Privacidade',
    body: 'Todo o processamento acontece neste dispositivo. O áudio nunca é gravado nem sai dele. O app não tem conta, não coleta dados e não usa a rede. Só suas configurações e seus presets são guardados, e só neste dispositivo.',
  },
  hearing: {
    title: 'Proteção auditiva',
    body: 'Microfonia e som alto podem prejudicar a audição e as caixas de som. Nenhum supressor evita toda microfonia. O limitador limita o sinal, não o volume na sala, que depende do seu amplificador. Comece baixo, suba devagar, passe o som antes de o público chegar e tenha como silenciar ao alcance da mão.',
  },
  licence: {
    title: 'Licença',
    body: 'Este app tem código aberto sob a licença MIT e é fornecido sem garantia.',
  },
  thirdParty: {
    title: 'Licenças de terceiros',
    body: 'O app usa os trabalhos abaixo. Toque em um item para ler a licença, em inglês.',
  },
}
