export default {
  "expenses": {
    "year": "{{year}}",
    "earlier": "Année précédente",
    "later": "Année suivante",
    "summary": "Bilan annuel",
    "sales": "Ventes",
    "ofSales": {
      "cash": "Dont espèces",
      "cashless": "Dont sans espèces",
      "consigned": "Dont dépôt-vente",
      "tax": "Dont taxe à la consommation"
    },
    "spent": "Dépenses",
    "balance": "Solde",
    "export": "Exporter en CSV",
    "add": "Ajouter une dépense",
    "edit": "Modifier la dépense",
    "delete": "Supprimer {{category}}, {{amount}}",
    "deleteTitle": "Supprimer cette dépense\u00a0?",
    "emptyTitle": "Aucune dépense cette année",
    "emptyBody": "Ajoutez vos frais d’impression ou de stand pour les déduire des ventes.",
    "amount": "Montant (yens)",
    "category": "Catégorie",
    "date": "Date",
    "note": "Note (facultative)",
    "categories": {
      "printing": "Impression",
      "boothFee": "Frais de stand",
      "travel": "Déplacement",
      "shipping": "Expédition",
      "supplies": "Fournitures",
      "payout": "Reversement de dépôt-vente",
      "other": "Autre"
    },
    "csv": {
      "section": "Section",
      "date": "Date",
      "entry": "Libellé",
      "amount": "Montant",
      "note": "Note",
      "summary": "Bilan",
      "byCategory": "Par catégorie",
      "expense": "Dépense"
    }
  }
};
