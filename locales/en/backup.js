export default {
  "backup": {
    "exportTitle": "Back up",
    "exportBody": "Saves your items, pictures, sales, reservations, expenses and settings in one file.",
    "private": "Keep the file private. It holds your sales, and the key to your reservation page and credits.",
    "export": "Export backup",
    "exporting": "Writing the backup…",
    "restoreTitle": "Restore",
    "restoreBody": "Replaces all data on this device with a file’s. The file is checked first, and you are asked to confirm.",
    "restore": "Restore from a file",
    "checking": "Checking the file…",
    "restoring": "Restoring…",
    "restored": "The backup has been restored.",
    "unchanged": "Your current data is unchanged.",
    "confirm": {
      "title": "Replace all data?",
      "file": "{{name}}, saved {{date}}",
      "counts": "Items: {{items}}. Sales: {{sales}}.",
      "safety": "Your current data stays on this device as a safety copy. Unfinished carts are dropped.",
      "unsent": "Unsent sales: {{unsent}}. Those that are not in this file will never be sent. Go online first to send them.",
      "helping": "You will leave the sharing session that you are helping in.",
      "action": "Replace"
    },
    "copies": {
      "title": "Safety copies",
      "before": "Before the restore of {{date}}",
      "restore": "Bring back",
      "save": "Save the copy of {{date}} as a file"
    },
    "move": {
      "title": "New phone",
      "body": "After restoring another phone’s backup, move its reservation page and credits here. This needs a connection.",
      "action": "Move to this phone",
      "confirmTitle": "Move the reservation page and credits here?",
      "confirmBody": "The other phone will lose its reservation page, staff sharing and credits.",
      "done": "Moved to this phone"
    }
  },
  "errors": {
    "backupForeign": "This is not a Booth Register backup. Choose the exported .json file, in UTF-8.",
    "backupNewer": "A newer version of the app made this file. Update the app first.",
    "backupTooLarge": "The backup is over the limit of {{max}} MB.",
    "backupTruncated": "The file is cut short. Copy or download it again.",
    "backupMalformed": "The file is damaged, or was not saved as UTF-8.",
    "backupIncomplete": "The file’s “{{section}}” is missing or not valid.",
    "backupValue": "Record {{number}} of “{{section}}” has an invalid “{{field}}”.",
    "backupSums": "The amounts or the date of sale {{number}} do not add up.",
    "backupDuplicate": "Record {{number}} of “{{section}}” repeats another.",
    "backupReference": "In record {{number}} of “{{section}}”, “{{field}}” points to something that is not in the file."
  }
};
