import chain from './chain'
import common from './common'
import devices from './devices'
import help from './help'
import language from './language'
import legal from './legal'
import main from './main'
import permission from './permission'
import presets from './presets'
import settings from './settings'
import setups from './setups'
import system from './system'
import welcome from './welcome'

export default {
  chain,
  common,
  devices,
  help,
  language,
  legal,
  main,
  permission,
  presets,
  settings,
  setups,
  system,
  welcome,
}
