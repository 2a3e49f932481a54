export default {
  title: 'Ajuda',
  related: 'Veja também',
  search: {
    label: 'Buscar na ajuda',
    placeholder: 'Buscar: eco, microfonia…',
    clear: 'Limpar a busca',
    found_one: '{{count}} resultado',
    found_other: '{{count}} resultados',
    nothing: 'Nada encontrado para “{{query}}”',
    tryAgain: 'Tente outra palavra, ou escolha abaixo o que você ouve.',
  },
  replay: {
    title: 'Rever as boas-vindas',
    note: 'O som não é interrompido.',
  },
  groups: {
    start: 'Para começar',
    trouble: 'Se algo der errado',
    reading: 'Entender a tela',
    controls: 'Os controles',
    room: 'As ligações e a sala',
  },
  drawing: {
    microphone: 'Mic',
    app: 'Este app',
    speaker: 'Caixa',
    interface: 'Interface',
    mixer: 'Mesa',
    audience: 'Público',
    feedback: 'Microfonia',
    voice: 'Voz',
    noShortcut: 'Sem caminho direto',
    low: 'Grave',
    high: 'Agudo',
    loop: 'O som da caixa volta ao microfone. O app o barra e deixa a voz passar.',
    direct:
      'O microfone entra na interface, que se liga a este aparelho por USB e alimenta a caixa.',
    throughMixer:
      'Microfone, interface, mesa e caixa em sequência, com este aparelho no USB da interface. Nenhum cabo vai direto do microfone à mesa.',
    placement:
      'Uma sala vista de cima. As caixas ficam à frente do microfone, voltadas para o público.',
    notches:
      'Duas barras descem da linha de 0\u00a0dB: uma curta nos graves e outra mais longa nos agudos.',
  },
  topics: {
    soundCheck: {
      title: 'Passagem de som em cinco minutos',
      lead: 'Faça antes de o público chegar, com o microfone no lugar onde será usado.',
      points: [
        'Abaixe a caixa e conecte tudo. Fale e confira se o medidor de *$t(main:input)* se mexe.',
        'Escolha um ajuste rápido ou um local e abaixe o *$t(main:masterGain)* para cerca de −20\u00a0dB.',
        'Ligue o *$t(main:predict)*. Aumente a caixa até ouvir bem a voz, sem apitos.',
        'Fale por 30 segundos, até o status mostrar algo como *$t(main:status.cancelling, {"db":12})*.',
        'Continue falando e suba o *$t(main:masterGain)* devagar, 1 ou 2\u00a0dB por vez. Pare quando estiver alto o bastante.',
        'Se as palavras começarem a ressoar, ou se aparecer *$t(main:status.holdingBack, {"db":3})*, volte 3\u00a0dB e fique aí.',
      ],
      caution:
        'Depois, deixe o *$t(main:predict)* ligado e o app aberto. Caso contrário, o aprendizado recomeça.',
      keywords: 'começar iniciar primeira vez configurar ensaio',
    },
    feedback: {
      title: 'O que é microfonia',
      lead: 'O microfone capta a caixa, e a caixa toca tudo de novo. Quando cada volta sai mais alta que a anterior, o som ressoa e depois apita.',
      points: [
        'O *$t(main:predict)* aprende o caminho do som da caixa até o microfone e o subtrai. A voz mantém o timbre.',
        'Os filtros notch são a rede de segurança. Se um tom ainda apitar, um filtro estreito abaixa só esse tom.',
        'Uma proteção está sempre atenta. Se a microfonia escapar dos dois, ela abaixa o ganho até a sala se estabilizar.',
      ],
      caution: 'Toda sala tem um limite. O app o eleva, mas não o elimina.',
      keywords: 'feedback realimentação apito assobio como funciona',
    },
    practice: {
      title: 'A Sala de treino',
      lead: 'Uma voz gravada em uma sala simulada, com o processamento real. Não precisa de microfone e não mexe nos seus ajustes reais.',
      points: [
        'Abra *$t(main:audioDevices)* e escolha a Sala de treino como entrada.',
        'Toque em *$t(main:unmute)* e suba o *$t(main:masterGain)* até apitar. Veja os filtros notch agirem.',
        'Abaixe o ganho, ligue o *$t(main:predict)* e espere aparecer algo como *$t(main:status.cancelling, {"db":12})*.',
        'Suba o ganho de novo. Agora ele vai mais longe antes de apitar.',
      ],
      keywords: 'demo experimentar simulação teste praticar',
    },
    noSound: {
      title: 'Não sai som',
      lead: 'Siga o som do microfone até a caixa.',
      points: [
        'O app sempre abre silenciado. Toque em *$t(main:unmute)* e resolva qualquer aviso na tela principal.',
        'Fale. Se o medidor de *$t(main:input)* não se mexer, confira a chave, a pilha e o cabo do microfone, o ganho da interface e os 48\u00a0V, se o microfone precisar.',
        'Em *$t(main:audioDevices)*, confira se a entrada e o canal são os do microfone.',
        'Se o medidor de *$t(main:output)* não se mexer, suba o *$t(main:masterGain)* devagar.',
        'Se os dois se mexerem, toque em *$t(devices:testTone)* em *$t(main:audioDevices)*. Se não ouvir nada, veja o volume de saída da interface, o cabo ou a caixa.',
      ],
      keywords: 'silêncio mudo nada sem áudio não ouço silenciado',
    },
    stillRings: {
      title: 'Continua apitando',
      lead: 'Se estiver apitando agora, toque em *$t(main:mute)* ou *$t(setups:names.maximumSafety)*. Depois siga esta lista.',
      points: [
        'Abaixe o *$t(main:masterGain)* de 3 a 6\u00a0dB.',
        'Confira se o *$t(main:predict)* está ligado e terminou de aprender. Até lá, ele protege menos.',
        'Desligue o Direct Monitor na interface. O som que não passa pelo app não pode ser cancelado.',
        'Silencie os outros microfones abertos. O app só protege o que passa por ele.',
        'Aproxime o microfone da boca e afaste-o da caixa.',
        'Se o microfone se move, escolha *$t(setups:names.handheld)* e conte com menos ganho do que no pedestal.',
      ],
      keywords: 'microfonia feedback apito assobio emergência alto',
    },
    hollow: {
      title: 'O som está oco ou oscila',
      lead: 'Em geral, é sinal de que o ganho está perto do limite da sala.',
      points: [
        'Abaixe o *$t(main:masterGain)* em 3\u00a0dB. Sobra menos ressonância, e os filtros notch podem soltar.',
        'Muitos filtros notch profundos deixam a voz magra. Abaixe o ganho e toque em *$t(main:notches.clear)*.',
        'Desligue o Direct Monitor. Juntas, a voz direta e a processada soam como dentro de um cano.',
        'Uma oscilação lenta em notas longas vem do leve desvio de frequência do *$t(main:predict)*. Ela diminui com menos ganho. Para música, escolha *$t(setups:names.singing)*.',
      ],
      keywords: 'metálico magro lata cano fase robô estranho timbre canto',
    },
    echo: {
      title: 'Há eco ou atraso',
      lead: 'O som leva um instante para entrar e sair do aparelho. Com uma interface por cabo, isso quase não se nota.',
      points: [
        'Se você ouve a voz duas vezes, ela tem um segundo caminho. Desligue o Direct Monitor e tire da mixagem o canal direto do microfone.',
        'Não use Bluetooth nem AirPlay entre o microfone e a caixa.',
        'Use a mesma interface USB na entrada e na saída.',
        'Navegadores e alguns celulares Android atrasam mais. Feche outros apps ou tente outro aparelho.',
      ],
      keywords: 'latência delay demora dobrado',
    },
    stuckLearning: {
      title: 'Nunca termina de aprender',
      lead: 'O *$t(main:predict)* precisa de pelo menos 15 segundos de voz saindo pela caixa. Silêncio não conta.',
      points: [
        'Confira se o app não está silenciado e se a voz sai pela caixa.',
        'Olhe o medidor de *$t(main:input)* enquanto fala. Se ele mal se mexer, aumente o ganho da interface.',
        'Fale frases normais por 30 segundos. A fala ensina mais do que uma nota longa.',
        'Mantenha o microfone parado e desligue a música.',
      ],
      keywords: 'travado aprendendo a sala espera',
    },
    sampleRate: {
      title: '“$t(main:status.needsRate)”',
      lead: 'O app trabalha em 48000\u00a0Hz, e o seu dispositivo está em outra taxa.',
      points: [
        'Primeiro, abaixe o *$t(main:masterGain)*.',
        'Abra *$t(main:audioDevices)* e escolha 48000\u00a0Hz.',
        'Se não mudar, ajuste 48\u00a0kHz na própria interface ou no app do fabricante. Feche outros apps de áudio e conecte-a de novo.',
      ],
      caution:
        'Até lá, o *$t(main:predict)*, os filtros notch e a *$t(main:clarityChain)* não atuam. *$t(main:mute)*, o *$t(main:masterGain)*, a proteção e o *$t(main:limiter)* continuam funcionando.',
      keywords: 'taxa de amostragem 48\u00a0kHz 44100 44,1',
    },
    permission: {
      title: 'O microfone não está permitido',
      lead: 'O app precisa de acesso ao microfone para qualquer entrada, até uma interface USB. Ele não grava nem envia nada.',
      points: [
        '*iPhone e iPad:* em Ajustes, abra Privacidade e Segurança, depois Microfone, e ative este app.',
        '*Android:* em Configurações, abra Apps, este app, Permissões, Microfone. Permita durante o uso do app: “apenas esta vez” expira.',
        '*Navegador:* toque no ícone ao lado do endereço do site e permita o microfone. A privacidade do computador também precisa liberar o navegador.',
        'Em um aparelho da escola, do trabalho ou com controle parental, só quem o administra pode tirar o bloqueio.',
        'Depois volte ao app. O aviso some sozinho.',
      ],
      keywords: 'permissão acesso negado bloqueado privacidade configurações gravação',
    },
    deviceLost: {
      title: 'A interface foi desconectada',
      lead: 'O app para o som e espera por você, para que o alto-falante do celular não comece a apitar.',
      points: [
        'Conecte a interface de novo, com firmeza nas duas pontas.',
        'Toque em *$t(devices:resume)* no aviso. Ou mude ali para os dispositivos integrados, com o volume baixo.',
        'Fale por 30 segundos, caso o *$t(main:predict)* precise aprender a sala de novo.',
        'Se isso se repetir, tente outro cabo ou um hub USB com fonte.',
      ],
      keywords: 'desplugada dispositivo perdido cabo usb caiu',
    },
    interrupted: {
      title: 'Uma chamada pausou o som',
      lead: 'Chamadas, alarmes e outros apps de áudio podem tirar o som deste app.',
      points: [
        'Quando terminam, o som volta sozinho, aos poucos.',
        'Se não voltar, abra o app e toque em *$t(devices:resume)*.',
        'Se depois o medidor de *$t(main:input)* ficar parado, feche qualquer outro app que use o microfone.',
      ],
      keywords: 'interrupção ligação alarme siri assistente pausa retomar',
    },
    learning: {
      title: '“$t(main:status.learning)”',
      lead: 'O *$t(main:predict)* está descobrindo como o som volta da caixa ao microfone.',
      points: [
        'Ele aprende com a própria voz, sem ruído de teste. Uns 30 segundos de fala costumam bastar.',
        'Mantenha o ganho moderado até o status mudar.',
        'Ele recomeça se você desligar o *$t(main:predict)*, ou trocar o dispositivo ou a taxa de amostragem. Trocar de ajuste ou de preset não apaga nada.',
      ],
      keywords: 'status predict aprendizado esperar',
    },
    cancelling: {
      title: '“$t(main:status.cancelling, {"db":"X"})”',
      lead: 'O número diz quanto o *$t(main:predict)* reduz o som que volta ao microfone. Ele é estimado a partir do som real.',
      points: [
        'Ele cai quando o microfone ou as pessoas se movem, e se recupera conforme a fala continua.',
        'Um número baixo é normal quando pouco som volta. Com fones, fica perto de 0.',
      ],
      caution:
        'Não é folga de ganho. Marcar 20\u00a0dB não quer dizer que você pode subir 20\u00a0dB. Suba devagar, e escute.',
      keywords: 'status número db margem folga headroom cancelamento predict',
    },
    holdingBack: {
      title: '“$t(main:status.holdingBack, {"db":"X"})”',
      lead: 'O app mantém o ganho esse tanto abaixo do fader, para a sala não apitar.',
      points: [
        'Acontece quando começa uma microfonia, e por um tempo depois de ativar o som, desligar o *$t(main:predict)* ou limpar os filtros notch.',
        'O ganho volta sozinho, tão rápido quanto for estável. Subir o fader não apressa nada.',
        'Se o número não sumir, você está pedindo mais do que a sala permite. Abaixe o *$t(main:masterGain)* mais ou menos esse tanto.',
        'Depois de *$t(setups:names.maximumSafety)*, ele pode segurar até você mexer de novo no fader.',
      ],
      keywords: 'status proteção mais baixo volume caiu',
    },
    notches: {
      title: 'Ler o gráfico de filtros notch',
      lead: 'Cada barra é um tom que apitou e foi abaixado. Gráfico vazio é bom sinal.',
      points: [
        'Da esquerda para a direita, vai do grave ao agudo. Quanto mais longa a barra, mais fundo o corte. Toque em uma barra para ver os detalhes.',
        'Um notch começa em −3\u00a0dB e se aprofunda enquanto o apito durar. Após um minuto sem apito, ele solta devagar.',
        '↓ marca um notch que acabou de cortar, e ↑ um que está soltando.',
        'Algumas barras curtas são normais. Muitas longas indicam ganho demais, ou microfone muito perto de uma caixa.',
        '*$t(main:notches.clear)* remove todos, o que ajuda depois de mudar um microfone de lugar. Por segurança, o ganho cai por um instante.',
      ],
      keywords: 'notches ativos barras frequência profundidade limpar',
    },
    meters: {
      title: 'Ler os medidores',
      lead: '*$t(main:input)* é o que o microfone envia. *$t(main:output)* é o que o app envia à caixa.',
      points: [
        'Ajuste o ganho da interface para que a fala forte chegue a cerca de −12 em *$t(main:input)*.',
        '*$t(main:meters.clip)* na entrada indica uma distorção que o app não consegue desfazer. Abaixe o ganho da interface.',
        'O medidor do *$t(main:limiter)* mostra quanto os picos são abaixados. Deve ficar vazio quase sempre.',
        '*$t(main:input)* se mexe mesmo com o app silenciado, então dá para testar um microfone em silêncio.',
      ],
      keywords: 'nível entrada saída clip pico distorção vu dbfs',
    },
    predict: {
      title: '$t(main:predict)',
      lead: 'O cancelador de microfonia principal. Fica verde quando ligado, e está sempre desligado quando o app abre.',
      points: [
        'Ele aprende o caminho da caixa ao microfone e subtrai o que volta. Continua aprendendo quando a sala muda.',
        'Só enquanto há realimentação, ou ele verifica se há, desloca a voz em até 3,2\u00a0Hz e corta acima de 17\u00a0kHz. Na fala quase não se nota; uma nota longa cantada pode oscilar um pouco.',
        '*$t(chain:predict.speed)* fica em *$t(chain:title)*: *$t(chain:predict.fast)* para um microfone que se move, *$t(chain:predict.slow)* para um fixo.',
        'Ao desligá-lo, o ganho cai primeiro. Ao religá-lo, ele volta a aprender.',
        'Desligado, ele continua escutando, para que a proteção conheça a sala, mas não cancela nem desloca nada.',
      ],
      keywords: 'cancelador antimicrofonia cancelamento desvio afinação velocidade adaptação verde',
    },
    mute: {
      title: '$t(main:mute)',
      lead: 'O app sempre abre silenciado, porque o ganho salvo pode ser alto demais até o *$t(main:predict)* aprender a sala.',
      points: [
        'Toque em *$t(main:unmute)*, ou ligue o *$t(main:predict)* pela primeira vez, e o som entra aos poucos.',
        'Se você mesmo silenciar, só esse botão traz o som de volta. Nenhum ajuste ou preset faz isso.',
        'Com o app silenciado, os medidores e os filtros notch continuam funcionando. O *$t(devices:testTone)* toca mesmo assim.',
      ],
      keywords: 'mute mudo ativar som silêncio silenciado ao abrir',
    },
    gain: {
      title: '$t(main:masterGain)',
      lead: 'O fader de volume do app, de −60 a +12\u00a0dB. Em 0\u00a0dB, não soma nem tira nada.',
      points: [
        'Os botões − e + o movem 1\u00a0dB: é o jeito mais seguro de subir.',
        'Ele desce na hora e sobe com suavidade. Um toque sem querer no trilho não o faz saltar para cima.',
        'Depois da passagem de som, mude o volume aqui. Girar um botão da interface, da mesa ou da caixa obriga o *$t(main:predict)* a se readaptar.',
      ],
      keywords: 'volume fader mais alto baixo nível master',
    },
    setups: {
      title: 'Ajustes rápidos e locais',
      lead: 'Um toque ajusta todos os controles. Os ajustes rápidos seguem a voz e o microfone; os locais, a sala. Vale o último que você tocar.',
      points: [
        'Eles também definem o *$t(main:masterGain)*, então olhe o fader depois. Nunca ativam o som nem desligam o *$t(main:predict)*.',
        '*$t(setups:names.maximumSafety)* é para microfonia fora de controle. Liga o *$t(main:predict)*, põe os filtros notch no máximo e nunca aumenta o volume.',
        'Se depois você mudar um controle, o rótulo mostra *$t(setups:modified)*.',
      ],
      keywords: 'segurança máxima tipo de sala modificado fala pregação canto mão headset lapela',
    },
    clarity: {
      title: '$t(main:clarityChain)',
      lead: 'Quatro estágios que deixam as palavras mais fáceis de entender. Uma chave na tela principal liga e desliga todos; *$t(chain:title)* ajusta cada um.',
      points: [
        'O *$t(chain:deEsser.title)* suaviza os “s” fortes. Abaixe o limiar para mais efeito, e leve a frequência até onde está o chiado.',
        'A *$t(chain:clarity.title)* tira o ronco e os graves embolados. Em excesso, deixa a voz magra.',
        'A *$t(chain:presence.title)* realça a faixa em que se entendem as palavras. Também aproxima a microfonia.',
        'O *$t(chain:leveler.title)* leva vozes fortes e fracas em direção ao alvo. Soma no máximo 6\u00a0dB e fica parado nas pausas.',
      ],
      keywords: 'timbre equalizador eq de-esser presença nivelador compressor sibilância embolado',
    },
    limiter: {
      title: '$t(main:limiter)',
      lead: 'Impede que um pico, como um grito ou um microfone que cai, passe do teto. Deixe-o ligado.',
      points: [
        'Ajuste o teto em *$t(chain:title)*.',
        'Se ele atua o tempo todo, a voz soa achatada. Abaixe o *$t(main:masterGain)*.',
      ],
      caution:
        'Ele limita o sinal, não o volume na sala. Isso depende do amplificador e das caixas, que ainda podem prejudicar a audição.',
      keywords: 'teto pico audição proteção alto limiter',
    },
    notchSettings: {
      title: 'Ajustar os filtros notch',
      lead: 'Estes controles ficam em *$t(chain:title)*. Os ajustes rápidos já escolhem bons valores.',
      points: [
        '*$t(chain:notches.maxCount)*: quantos filtros atuam ao mesmo tempo, até 24. Com todos ocupados, o mais raso e antigo cede o lugar.',
        '*$t(chain:notches.maxDepth)*: quanto cada um pode cortar. Mais fundo segura microfonias mais fortes, e muda mais o timbre.',
        '*$t(chain:notches.sensitivity)*: quão cedo um apito é detectado. Abaixe-a se as notas longas de um instrumento acionarem filtros.',
      ],
      keywords: 'sensibilidade quantidade profundidade máxima',
    },
    presets: {
      title: '$t(presets:title)',
      lead: 'Guarde os seus ajustes para cada sala ou pessoa, até 100.',
      points: [
        'Acerte o som, abra *$t(presets:title)* e toque em *$t(presets:newFromCurrent)*.',
        'Um preset guarda os controles, inclusive o *$t(main:masterGain)*. Não guarda os dispositivos nem o que o *$t(main:predict)* aprendeu.',
        '*$t(settings:reset.action)*, em *$t(settings:title)*, mantém os seus presets.',
      ],
      keywords: 'salvar memória predefinição renomear duplicar excluir redefinir idioma',
    },
    wiring: {
      title: 'Ligar a uma caixa ativa',
      lead: 'Todo o som do microfone precisa passar pelo app. Você precisa de uma interface de áudio USB “class compliant”, ou seja, que funcione sem driver.',
      points: [
        'Abaixe toda a caixa.',
        'Ligue o microfone na entrada 1 da interface.',
        'Ligue a saída da interface na entrada de linha da caixa. Esquerda e direita levam o mesmo som.',
        'Ligue a interface a este aparelho por USB.',
        'Desligue o Direct Monitor. Se houver um botão de mix no lugar, gire-o todo para Playback ou USB.',
      ],
      caution:
        'O Direct Monitor manda o microfone direto para a caixa, sem passar pelo app. Nada aqui consegue parar essa microfonia, nem mesmo *$t(main:mute)*.',
      keywords: 'ligação conectar cabo usb interface direct monitor xlr amplificada',
    },
    mixer: {
      title: 'Ligar por uma mesa de som',
      lead: 'Coloque o app entre o microfone e o canal dele na mesa.',
      points: [
        'Abaixe o fader desse canal. Passe o cabo do microfone da mesa para a entrada 1 da interface.',
        'Ligue a saída da interface na entrada de linha desse canal, com os 48\u00a0V dele desligados.',
        'Ligue a interface a este aparelho por USB e desligue o Direct Monitor.',
        'Desligue o gate, o compressor e os efeitos do canal. Eles mudam o tempo todo o som que o *$t(main:predict)* tenta aprender.',
        'Ajuste o fader do canal e não mexa mais. Mude o volume com o *$t(main:masterGain)*.',
      ],
      caution:
        'O microfone não pode ter outro caminho até as caixas ou os retornos. Os outros microfones da mesa não ficam protegidos.',
      keywords: 'mixer console canal insert auxiliar ligação cabo',
    },
    devices: {
      title: '$t(main:audioDevices)',
      lead: 'Escolha de onde o som vem e para onde vai. Use a mesma interface para os dois.',
      points: [
        'O canal de entrada é o conector em que o microfone está. O app processa um canal por vez.',
        '*$t(devices:testTone)* toca um bipe de um segundo, mesmo com o app silenciado. Abaixe a caixa antes.',
        'Em alguns aparelhos, o sistema escolhe a saída. Em geral, é o que você conectou por último.',
        'Trocar de dispositivo reinicia o aprendizado, então faça isso antes do evento.',
      ],
      keywords: 'entrada saída canal tom de teste atualizar interface usb',
    },
    placement: {
      title: 'Posicionar caixas e microfones',
      lead: 'Um bom posicionamento é ganho de graça, e se soma ao do app.',
      points: [
        'Ponha as caixas mais perto do público do que o microfone, e de costas para ele.',
        'Mantenha o microfone a quatro dedos da boca. Reduzir essa distância pela metade rende cerca de 6\u00a0dB.',
        'Aponte a traseira de um microfone direcional para a caixa mais próxima, e nunca cubra o globo com a mão.',
        'Um microfone no pedestal aceita mais volume do que um que anda pela sala.',
      ],
      keywords: 'posição distância retorno monitor palco púlpito alto-falante',
    },
    phone: {
      title: 'Preparar o celular',
      lead: 'Enquanto durar o evento, este aparelho faz parte do sistema de som.',
      points: [
        'Ative o Não Perturbe e desligue os alarmes. O modo avião é ainda mais seguro: o app não precisa de rede.',
        'Deixe-o carregando, por um hub ou adaptador USB com fonte, e desative a economia de bateria.',
        'Pode bloquear a tela: o app do celular continua funcionando. Só não o feche.',
        'No navegador, mantenha a aba aberta e não deixe o aparelho entrar em repouso.',
      ],
      keywords:
        'não perturbe carregar bateria tela apagada bloquear notificações modo avião telefone',
    },
    bluetooth: {
      title: 'Evite o Bluetooth',
      lead: 'Caixas e fones Bluetooth não servem para som ao vivo. Use um cabo.',
      points: [
        'Eles atrasam a voz em um décimo de segundo ou mais. Isso soa como eco e atrapalha quem fala.',
        'O atraso também varia, e o *$t(main:predict)* perde a toda hora o que aprendeu.',
        'Um microfone sem fio comum funciona bem. Ligue o receptor na interface.',
      ],
      keywords: 'sem fio airpods airplay fones caixa',
    },
  },
}
