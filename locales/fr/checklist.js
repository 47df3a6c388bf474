export default {
  "checklist": {
    "progress": "Prêts\u00a0: {{done}} sur {{total}}",
    "label": "Ajouter un objet à emporter",
    "add": "Ajouter",
    "delete": "Supprimer {{label}}",
    "deleteTitle": "Supprimer «\u00a0{{label}}\u00a0»\u00a0?",
    "reset": "Tout décocher",
    "emptyTitle": "La liste est vide",
    "emptyBody": "Ajoutez ci-dessous ce qu’il vous faut le jour J.",
    "starter": {
      "ticket": "Billet exposant",
      "stock": "Stock et exemplaires de consultation",
      "change": "Monnaie (¥100, ¥500 et ¥1,000)",
      "cashBox": "Boîte à monnaie et plateau",
      "menu": "Menu et étiquettes de prix",
      "cloth": "Nappe",
      "poster": "Affiche et support",
      "tools": "Ruban adhésif, cutter et stylos",
      "battery": "Batterie externe et câble",
      "food": "Boissons et en-cas",
      "bags": "Sacs-poubelle",
      "labels": "Bordereaux pour le retour des cartons"
    }
  }
};
