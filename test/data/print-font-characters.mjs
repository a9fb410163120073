// Prints every character of the font file in argv[2]. Runs outside Jest because fontkit ships only ES modules.
import { argv, stdout } from 'node:process';
import { openSync } from 'fontkit';

stdout.write(String.fromCodePoint(...openSync(argv[2]).characterSet));
