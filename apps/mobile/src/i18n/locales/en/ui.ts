import account from './ui/account.json';
import backup from './ui/backup.json';
import core from './ui/core.json';
import pro from './ui/pro.json';

export const englishUi = { ...core, ...account, ...backup, ...pro };
